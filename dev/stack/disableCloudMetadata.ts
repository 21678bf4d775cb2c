// Google's client libraries look for credentials at the cloud metadata address unless detection is off.
// The Functions emulator sets K_SERVICE, which makes google-auth-library ignore that setting.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;

export {};
