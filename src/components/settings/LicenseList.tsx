import { useState } from 'react';

import { SettingsLink } from './SettingsRow';
import { listLicenses } from '../../content/generated/licenses';
import { t } from '../../i18n';
import { AppText } from '../ui/AppText';
import { DividedCard } from '../ui/Divider';
import { RaisedButton } from '../ui/RaisedButton';
import { Sheet } from '../ui/Sheet';

export function LicenseList() {
  const licenses = listLicenses();
  const [openName, setOpenName] = useState<string | null>(null);
  const openLicense = licenses.find(({ name }) => name === openName);
  const closeSheet = () => setOpenName(null);
  return (
    <>
      <DividedCard>
        {licenses.map(({ name }) => (
          <SettingsLink key={name} label={name} onPress={() => setOpenName(name)} />
        ))}
      </DividedCard>
      {openLicense && (
        <Sheet onDismiss={closeSheet}>
          <AppText role="heading" variant="heading">
            {openLicense.name}
          </AppText>
          <AppText variant="caption">{openLicense.text}</AppText>
          <RaisedButton label={t('common.done')} tone="neutral" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
