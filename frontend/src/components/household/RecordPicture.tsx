import type { HouseholdForm } from '@kinbough/core/household/household-form';
import { useFormikContext } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';
import { useFormRecord } from '@/components/form/use-new-records';
import { PictureViewer } from '@/components/media/PictureViewer';
import { useMediaUri } from '@/components/media/use-media-uri';

/** An open keyboard can make the window of an upright phone wider than it is tall. */
const MIN_LANDSCAPE_WIDTH = 600;

const PicturePane = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.card};
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;

/** Keeps the record's picture in view: above `children`, or beside them in a landscape window. */
export function RecordPicture({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { mediaId } = useFormikContext<HouseholdForm>().values;
  const { record } = useFormRecord('media', mediaId);
  const uri = useMediaUri(record?.fileKey, 'original').data;
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  return (
    <View style={{ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }}>
      {record && uri ? (
        <PicturePane>
          <PictureViewer key={uri} uri={uri} label={t('household:picture.label')} />
        </PicturePane>
      ) : null}
      <View style={{ flex: isLandscape ? 1 : 2 }}>{children}</View>
    </View>
  );
}
