import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FeedbackPanel } from './FeedbackPanel';
import type { Feedback } from './types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLUMN_STYLE, GAP } from '../../theme';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';
import { ScreenFooter } from '../ui/Screen';

interface ExerciseLayoutProps {
  label?: string;
  title: string;
  /** The buttons below the exercise. Feedback covers them. */
  actions: ReactNode;
  feedback: Feedback | undefined;
  onContinue: () => void;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ExerciseLayout(props: ExerciseLayoutProps) {
  const { label, title, actions, feedback, onContinue, scrollRef, children } = props;
  const [feedbackHeight, setFeedbackHeight] = useState(0);
  const [actionsHeight, setActionsHeight] = useState(0);
  useAnnouncement(title);

  // Feedback overlays the exercise without moving it; what it covers can be scrolled into view.
  const coveredHeight = feedback ? Math.max(0, feedbackHeight - actionsHeight) : 0;

  return (
    <View style={styles.container}>
      <ScrollView ref={scrollRef}>
        <FadeIn style={[styles.content, { marginBottom: coveredHeight }]}>
          <View>
            {label !== undefined && (
              <AppText variant="label" color="accentForeground">
                {label}
              </AppText>
            )}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          </View>
          {children}
        </FadeIn>
      </ScrollView>
      <ScreenFooter
        aria-hidden={feedback !== undefined}
        onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}
        style={feedback && styles.covered}
      >
        {actions}
      </ScreenFooter>
      {feedback && (
        <FeedbackPanel
          feedback={feedback}
          onContinue={onContinue}
          onLayout={event => setFeedbackHeight(event.nativeEvent.layout.height)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...COLUMN_STYLE, paddingBottom: GAP, gap: GAP },
  covered: { opacity: 0, pointerEvents: 'none' },
});
