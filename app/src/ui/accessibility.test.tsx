import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from './form/field';
import { Toggle } from './list-row';

// Queries by label also accept aria-* props that the native component ignores, so these tests read the native props.

test('a switch passes its label to the native component', () => {
  render(<Toggle label="Results" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Results');
});

test("a field's error is a live region for TalkBack", () => {
  render(<FieldError message="This is required." />);

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test("a field's error is announced to VoiceOver", () => {
  render(<FieldError message="Enter 1 or more." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 1 or more.');
});
