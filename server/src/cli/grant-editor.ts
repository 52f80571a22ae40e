import { Email } from '@wind-band/contract/auth';
import { type } from '@wind-band/contract/schema';
import { Command } from 'commander';
import { grantEditorRole } from '../features/account/queries';
import { runWithDatabase } from './run-with-database';

export const grantEditorCommand = new Command('grant-editor')
  .description('make a user an editor')
  .argument('<EMAIL>', 'the address with which the user signed up')
  .action((emailArgument: string) =>
    runWithDatabase(async ({ database }) => {
      const email = Email(emailArgument);
      if (email instanceof type.errors) throw new Error(`"${emailArgument}" is not an email address.`);
      if (!(await grantEditorRole(database, email))) {
        throw new Error(`No user has the address ${email}: sign up in the app first.`);
      }
      console.error(`${email} is an editor.`);
    }),
  );
