const fs = require('node:fs');
const path = require('node:path');

const compiledStyles = fs.readFileSync(path.resolve(__dirname, '../../.cache/nativeStyles.json'), 'utf8');

require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop').StyleSheet.registerCompiled(JSON.parse(compiledStyles));
