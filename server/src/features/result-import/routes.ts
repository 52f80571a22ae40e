import { forEditor, forUser } from '../../http/access';
import { previewPublication } from '../competitions/service';
import { prepareImport } from './preparation';
import { previewSheet } from './preview';
import { listMergeTargets, publishImport } from './publication';

export const resultImportRoutes = {
  preview: forUser.resultImport.preview.handler(({ context, input }) => previewSheet(context, input)),
  prepare: forEditor.resultImport.prepare.handler(({ context, input }) => prepareImport(context, input)),
  listMergeTargets: forEditor.resultImport.listMergeTargets.handler(({ context, input }) =>
    listMergeTargets(context, input),
  ),
  previewPublication: forEditor.resultImport.previewPublication.handler(({ context, input }) =>
    previewPublication(context, input.competitions),
  ),
  publish: forEditor.resultImport.publish.handler(({ context, input }) => publishImport(context, input)),
};
