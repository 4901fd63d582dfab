import { linkRequestSchema } from '@chalkweek/contract/api/auth';
import { useTranslation } from 'react-i18next';
import { type LinkKind, useRequestLink } from '../../api/accounts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/fields/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { useScreenInfo } from '../../navigation/screenInfo';
import { EntryFrame } from './EntryFrame';

export function LinkRequestForm({ kind }: { kind: LinkKind }) {
  const { t } = useTranslation();
  const { goBack } = useScreenInfo();
  const request = useRequestLink(kind);
  const form = useApiForm(linkRequestSchema, {
    defaultValues: { email: '' },
    onSubmit: body => request.mutateAsync({ body }),
  });
  const back = (
    <Button variant="text" label={t('common.back')} onPress={goBack} />
  );

  if (request.isSuccess) {
    return (
      <EntryFrame
        title={t('signIn.request.sentTitle')}
        lead={t('signIn.request.sentLead', request.variables.body)}
      >
        <Banner message={t('signIn.request.sentHint')} />
        <Button
          variant="secondary"
          label={t('signIn.request.again')}
          onPress={request.reset}
        />
        {back}
      </EntryFrame>
    );
  }
  return (
    <EntryFrame
      title={t(`signIn.request.${kind}.title`)}
      lead={t(`signIn.request.${kind}.lead`)}
    >
      <EmailField
        {...form.field('email')}
        label={t('signIn.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {form.problem ? <Banner tone="danger" message={form.problem} /> : null}
      <Button
        label={t('signIn.request.send')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {back}
    </EntryFrame>
  );
}
