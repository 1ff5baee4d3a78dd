import { INVITATIONS_PATH } from '@kinbough/core/protocol/app-links';
import { INVITEE_SCHEMA, type CollaboratorRole } from '@kinbough/core/protocol/sharing';
import type { SentInvite } from '@kinbough/core/sync/invites';
import { TreeSharing } from '@kinbough/core/sync/sharing';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/credential-fields';
import { NeedsConnectionBanner } from '@/components/account/NeedsConnectionBanner';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';
import { RoleTiles } from './RoleTiles';

interface InviteValues {
  email: string;
  role: CollaboratorRole;
}

type InviteResult = SentInvite & { email: string };

function InviteForm({ onSent }: { onSent: (result: InviteResult) => void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { cloud } = useServices();
  const tree = useTree();

  const inviteMember = async (values: InviteValues): Promise<void> => {
    const { email, role } = INVITEE_SCHEMA.cast(values);
    const invite = await new TreeSharing(cloud.getEngine(), tree.id).inviteMember(
      email,
      role,
      language,
    );
    onSent({ ...invite, email });
  };

  return (
    <Formik<InviteValues>
      initialValues={{ email: '', role: 'viewer' }}
      validationSchema={INVITEE_SCHEMA}
      validateOnBlur={false}
      onSubmit={(values) => inviteMember(values).catch(showError)}
    >
      {({ values, setFieldValue, submitForm, isSubmitting }) => (
        <>
          <NeedsConnectionBanner />
          <EmailField label={t('sharing:invite.email')} autoComplete="off" />
          <RoleTiles value={values.role} onChange={(role) => void setFieldValue('role', role)} />
          <Banner icon="eye-outline" message={t('sharing:invite.hiddenNotice')} />
          <Button
            icon="paper-plane-outline"
            label={t('sharing:invite.send')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </Formik>
  );
}

function InviteSteps({ onClose }: Pick<SheetControl, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { network } = useServices().platform;
  const [result, setResult] = useState<InviteResult>();
  if (!result) return <InviteForm onSent={setResult} />;
  const { email, isMailSent, linkSecret } = result;

  const shareLink = async (): Promise<void> => {
    const link = `${network.appUrl}/${INVITATIONS_PATH}#secret=${linkSecret}`;
    const outcome = await network.shareText(t('sharing:invite.linkMessage', { email, link }));
    if (outcome === 'copied') showToast({ message: t('sharing:invite.linkCopied') });
  };

  return (
    <>
      <Banner
        icon={isMailSent ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        color={isMailSent ? 'success' : 'warning'}
        message={t(isMailSent ? 'sharing:invite.sent' : 'sharing:invite.notMailed', { email })}
      />
      <Text color="secondary">{t('sharing:invite.linkExplanation')}</Text>
      <Button
        icon="share-outline"
        label={t('sharing:invite.shareLink')}
        onPress={() => shareLink().catch(showError)}
      />
      <Button variant="secondary" label={t('common:done')} onPress={onClose} />
    </>
  );
}

export function InviteSheet({ isOpen, onClose }: SheetControl): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sharing:invite.title')} isOpen={isOpen} onClose={onClose}>
      <InviteSteps onClose={onClose} />
    </Sheet>
  );
}
