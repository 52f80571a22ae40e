import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './actions';

/** Opens the editor of a RichTextField, replaces its text and closes it. */
export async function typeRichText(label: string, text: string): Promise<void> {
  await pressButton(label);
  await screen.findByTestId('sheet');
  await typeText(label, text);
  await pressButton('Done');
}
