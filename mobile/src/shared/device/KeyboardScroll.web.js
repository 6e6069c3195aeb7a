import { ScrollView } from 'react-native';

/** A browser moves the page for its keyboard. The tab stop lets arrow keys scroll plain text. */
export const KeyboardScroll = (props) => <ScrollView tabIndex={0} {...props} />;
