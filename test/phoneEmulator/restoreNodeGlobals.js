// Expo replaces these globals with versions that need its native modules.
Object.assign(globalThis, globalThis.nodeGlobals);
