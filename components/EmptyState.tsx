import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { Disc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends Pick<ComponentProps<typeof Disc>, 'icon' | 'tone'> {
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, tone, title, body, children, testID }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.state} testID={testID}>
      <Disc icon={icon} tone={tone} size={96} />
      <Text variant="section" centered>
        {title}
      </Text>
      {!!body && (
        <Text color="secondary" centered>
          {body}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.wide,
  },
});
