import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShareFile, type FileRequest } from '../api/use-file-download';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { useColors } from './theme';

interface FileShareRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  file: FileRequest;
}

/** A row that downloads a file and opens the share sheet. */
export function FileShareRow({ file, ...row }: FileShareRowProps): ReactNode {
  const colors = useColors();
  const shareFile = useShareFile();
  if (shareFile.isPending) return <ListRow {...row} trailing={<ActivityIndicator color={colors.accent} />} />;
  return <ListRow {...row} onPress={() => shareFile.mutate(file)} />;
}
