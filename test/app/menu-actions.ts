import { openTab, pressButton } from './actions';

export async function openEditorTool(rowTitle: string | RegExp): Promise<void> {
  await openTab('myPage');
  await pressButton('Editor console');
  await pressButton(rowTitle);
}

/** Opens a tool of the concert that createOrganizer creates by default. */
export async function openOrganizerTool(rowTitle: string): Promise<void> {
  await openTab('myPage');
  await pressButton('Organizer tools');
  await pressButton('第30回定期演奏会');
  await pressButton(rowTitle);
}
