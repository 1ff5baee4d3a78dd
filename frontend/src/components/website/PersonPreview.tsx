import { groupPersonsByVisibility, type Visibility } from '@kinbough/core/site/preview-persons';
import { useState, type ReactElement } from 'react';
import { PersonListSheet } from '@/components/charts/editor/PersonListSheet';
import { QueryContent } from '@/components/screen/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';

const ROWS = [
  { visibility: 'shown', icon: 'eye-outline', color: 'success' },
  { visibility: 'masked', icon: 'person-circle-outline', color: 'info' },
  { visibility: 'hidden', icon: 'eye-off-outline', color: 'muted' },
] as const;

interface PersonPreviewProps {
  maskLiving: boolean;
  homePersonId?: string;
}

/** Counts who a site names, masks and leaves out. Each count opens its list. */
export function PersonPreview({ maskLiving, homePersonId = '' }: PersonPreviewProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [openGroup, setOpenGroup] = useState<Visibility>();
  const query = useTreeQuery(['websitePreview', maskLiving], (tree, job) =>
    groupPersonsByVisibility(tree, { locale, maskLiving }, job),
  );
  return (
    <QueryContent query={query}>
      {(groups) => (
        <>
          {ROWS.filter(({ visibility }) => groups[visibility].length > 0).map(
            ({ visibility, icon, color }) => (
              <ListRow
                key={visibility}
                icon={icon}
                iconColor={color}
                title={t(`publisher:people.${visibility}`)}
                detail={t('people:count', { count: groups[visibility].length })}
                onPress={() => setOpenGroup(visibility)}
              />
            ),
          )}
          {groups.masked.includes(homePersonId) && (
            <Banner color="info" message={t('publisher:people.homePersonMasked')} />
          )}
          {groups.hidden.includes(homePersonId) && (
            <Banner
              color="warning"
              icon="warning-outline"
              message={t('site:errors.homePersonHidden')}
            />
          )}
          {openGroup && (
            <PersonListSheet
              title={t(`publisher:people.${openGroup}`)}
              personIds={groups[openGroup]}
              onClose={() => setOpenGroup(undefined)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
