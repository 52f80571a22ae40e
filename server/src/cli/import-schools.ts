import { Command } from 'commander';
import { importSchools } from '../features/schools/import/import-schools';
import { parseSchoolList, type ListedSchool } from '../features/schools/import/school-list';
import { parseFile } from './parse-file';
import { runWithDatabase } from './run-with-database';

export const importSchoolsCommand = new Command('import-schools')
  .description("load the education ministry's school lists; safe to rerun")
  .argument('<FILE...>', 'school code (学校コード) CSV files, as published')
  .action((filePaths: string[]) =>
    runWithDatabase(async ({ database }) => {
      const schoolLists: ListedSchool[][] = [];
      for (const filePath of filePaths) {
        const schools = await parseFile(filePath, parseSchoolList);
        console.error(`Read ${schools.length} schools from ${filePath}`);
        schoolLists.push(schools);
      }

      const summary = await importSchools(database, schoolLists.flat());
      console.error(
        `Imported ${summary.schoolCount} schools: ${summary.createdGroupCount} groups created, ` +
          `${summary.linkedGroupCount} existing groups linked, ${summary.renamedCount} schools renamed.`,
      );
    }),
  );
