// The route walk is only as strict as these rules.
import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { listViolations } from './support/accessibilityAudit';

const NAMED_BUTTON = <Pressable role="button" aria-label="Send" onPress={jest.fn()} />;

test.each([
  ['control has no role: "Send"', <Pressable key="case" aria-label="Send" onPress={jest.fn()} />],
  ['control has no name: ""', <Pressable key="case" role="button" onPress={jest.fn()} />],
  ['control has no name: ""', <TextInput key="case" />],
  ['control has no state: "News"', <Pressable key="case" role="switch" aria-label="News" />],
  [
    'control is hidden: "Send"',
    <View key="case" aria-hidden>
      {NAMED_BUTTON}
    </View>,
  ],
  [
    'control is inside an accessible element: "Send"',
    <View key="case" accessible>
      {NAMED_BUTTON}
    </View>,
  ],
  ['string is outside a Text: "0"', <View key="case">{0}</View>],
])('the audit reports %s', (expectedViolation, element) => {
  render(element);

  expect(listViolations(screen.root)).toEqual([expectedViolation]);
});

test('the audit accepts a named button and a text', () => {
  render(
    <View>
      <Text>Ready</Text>
      {NAMED_BUTTON}
    </View>,
  );

  expect(listViolations(screen.root)).toEqual([]);
});
