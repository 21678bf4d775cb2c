require('react-native-reanimated').setUpTests();

// The mocked ScrollView has no native tag, without which Reanimated warns that its animated ref is not initialised.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
