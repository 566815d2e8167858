import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BengaliString, Tense, VerbTable, Word } from '../../domain/pack';
import { conjugateWord } from '../../domain/sentences';
import { t } from '../../i18n';
import { GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { ChipSelector } from '../ui/ChipSelector';
import { DividedCard } from '../ui/Divider';
import { Section } from '../ui/Section';
import { SegmentSelector } from '../ui/SegmentSelector';

const POLARITIES = ['affirmative', 'negative'] as const;

function FormText({ form }: { form: BengaliString }) {
  return (
    <>
      <BengaliText>{form.script}</BengaliText>
      <AppText variant="romanization" color="accentForeground">
        {form.romanization}
      </AppText>
    </>
  );
}

function VerbRow({
  pronoun,
  form,
  alternative,
}: {
  pronoun: BengaliString & { english: string };
  form: BengaliString;
  alternative?: BengaliString;
}) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.pronoun}>
        <BengaliText color="foregroundSecondary">{pronoun.script}</BengaliText>
        <AppText variant="caption" color="foregroundSecondary">
          {pronoun.romanization} · {pronoun.english}
        </AppText>
      </View>
      <View style={styles.form}>
        <FormText form={form} />
        {alternative && (
          <>
            <AppText variant="caption" color="foregroundSecondary">
              {t('verbs.alternative')}
            </AppText>
            <FormText form={alternative} />
          </>
        )}
      </View>
    </View>
  );
}

export function VerbTableSection({ word, table }: { word: Word; table: VerbTable }) {
  const [tense, setTense] = useState<Tense>('present');
  const [polarity, setPolarity] = useState<(typeof POLARITIES)[number]>('affirmative');
  const tenses = conjugateWord(word, table);
  const rows = tenses.find(entry => entry.tense === tense)?.rows ?? [];

  return (
    <Section title={t('verbs.title')}>
      <ChipSelector
        label={t('verbs.tense')}
        values={tenses.map(entry => entry.tense)}
        selectedValue={tense}
        getLabel={value => t(`verbs.tenses.${value}.name`)}
        onSelect={setTense}
      />
      <SegmentSelector
        label={t('verbs.polarity')}
        values={POLARITIES}
        selectedValue={polarity}
        getLabel={value => t(`verbs.${value}`)}
        onSelect={setPolarity}
      />
      <AppText variant="caption" color="foregroundSecondary">
        {t(`verbs.tenses.${tense}.hint`)}
      </AppText>
      <DividedCard>
        {rows.map(row => (
          <VerbRow
            key={row.person}
            pronoun={t(`verbs.persons.${row.person}`, { returnObjects: true })}
            form={row[polarity]}
            alternative={polarity === 'affirmative' ? row.alternative : undefined}
          />
        ))}
      </DividedCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingVertical: 8 },
  pronoun: { flex: 1 },
  form: { flex: 1 },
});
