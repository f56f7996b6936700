import { LIMITS, proProfileInput, token } from '@ilson/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Body, Footer, FormField, Notice, SubmitButton } from '../../components';
import PhotoField from '../../components/PhotoField/PhotoField';
import { useMe } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/useOverlays';
import { useSaveProProfile } from '../../hooks/useProProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import RegionsField from './RegionsField';
import ServicesField from './ServicesField';

const schema = proProfileInput.extend({ photoKey: token.nullable() });

/** `profile` is null the first time. */
export default function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const toast = useToast();
  const save = useSaveProProfile();
  const [isUploading, setIsUploading] = useState(false);
  const form = useValidatedForm({
    schema,
    defaultValues: {
      photoKey: me.photoKey,
      businessName: profile?.businessName ?? me.displayName,
      subcategoryIds: profile?.subcategoryIds ?? [],
      regionCodes: profile?.regionCodes ?? [],
      yearsExperience: String(profile?.yearsExperience ?? ''),
      intro: profile?.intro ?? '',
    },
    async onSubmit(values) {
      await save(values);
      allowLeaving();
      toast({ message: t('proProfileEdit.saved') });
      if (profile) navigation.goBack();
      else navigation.reset({ routes: [{ name: 'Tabs' }] });
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  return (
    <>
      <Body>
        {!profile && <Notice message={t('proProfileEdit.lead')} />}
        <Controller
          control={form.control}
          name="photoKey"
          render={({ field, fieldState }) => (
            <PhotoField
              optional
              shape="avatar"
              label={t('proProfileEdit.photo')}
              value={field.value}
              error={fieldState.error?.type}
              onChange={field.onChange}
              onBusyChange={setIsUploading}
            />
          )}
        />
        <FormField
          form={form}
          name="businessName"
          label={t('proProfileEdit.name')}
          limits={LIMITS.businessName}
        />
        <ServicesField form={form} />
        <RegionsField form={form} />
        <FormField
          form={form}
          name="yearsExperience"
          inputMode="numeric"
          label={t('proProfileEdit.years')}
          suffix={t('proProfileEdit.yearsUnit')}
          hint={t('proProfileEdit.yearsHint')}
          limits={LIMITS.yearsExperience}
        />
        <FormField
          optional
          multiline
          counted
          form={form}
          name="intro"
          label={t('proProfile.intro')}
          placeholder={t('proProfileEdit.introExample')}
          limits={LIMITS.intro}
        />
      </Body>
      <Footer>
        <SubmitButton
          form={form}
          disabled={isUploading}
          label={t(profile ? 'common.save' : 'proProfileEdit.start')}
        />
      </Footer>
    </>
  );
}
