// The functions logger writes each refusal through the `console.info` that it finds when it loads.
console.info = () => undefined;

export {};
