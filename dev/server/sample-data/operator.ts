import type { ServerConfig } from '@wind-band/server/context';

export const SAMPLE_OPERATOR: ServerConfig['operator'] = {
  name: 'サンプル音楽合同会社',
  representative: '見本 太郎',
  address: '東京都見本区1-2-3',
  phone: '03-0000-0000',
  email: 'support@example.com',
};
