import type { Group } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { GroupResultList } from '../competitions/group-result-list';
import { GroupConcertList } from '../concerts/group-concert-list';
import { SupportMessageList } from '../support-messages/support-message-list';
import { GroupAboutList } from './group-about-list';
import { GroupMasthead } from './group-masthead';

const TABS = ['results', 'concerts', 'about', 'support'] as const;
export type GroupTab = (typeof TABS)[number];

const TAB_LISTS = {
  results: GroupResultList,
  concerts: GroupConcertList,
  about: GroupAboutList,
  support: SupportMessageList,
};

/** Each tab is one virtualized list whose header is the masthead and the tab bar. */
export function GroupTabs({ group, initialTab }: { group: Group; initialTab?: GroupTab }): ReactNode {
  const { t } = useTranslation('groupPage');
  // A link's query string can name any tab.
  const [tab, setTab] = useState(TABS.find((value) => value === initialTab) ?? 'results');
  const TabList = TAB_LISTS[tab];
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));

  return (
    <TabList
      group={group}
      header={
        <>
          <GroupMasthead group={group} />
          <SegmentedTabs options={options} value={tab} onChange={setTab} />
        </>
      }
    />
  );
}
