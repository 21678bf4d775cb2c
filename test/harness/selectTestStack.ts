// Tests erase their stack's data, so by default they use other ports than `npm run dev`.
process.env.ORIOLE_PORT_OFFSET ??= '1000';

export {};
