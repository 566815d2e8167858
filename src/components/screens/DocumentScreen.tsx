import type { ScreenProps } from '../../hooks/useNavigation';
import { t } from '../../i18n';
import { LicenseList } from '../settings/LicenseList';
import { AppText } from '../ui/AppText';
import { Screen, ScreenBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  return (
    <Screen backdrop="plain">
      <StackHeader title={t(`legal.${documentId}.title`)} />
      <ScreenBody>
        {t(`legal.${documentId}.sections`, { returnObjects: true }).map(({ title, text }) => (
          <Section key={title} title={title}>
            <AppText>{text}</AppText>
          </Section>
        ))}
        {documentId === 'licenses' && <LicenseList />}
      </ScreenBody>
    </Screen>
  );
}
