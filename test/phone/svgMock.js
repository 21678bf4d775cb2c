// Metro compiles an SVG file to a component. Its shapes do not matter to a test.
module.exports = { __esModule: true, default: 'Svg' };
