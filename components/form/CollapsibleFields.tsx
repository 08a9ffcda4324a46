import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Expansion {
  isExpanded: boolean;
  toggleExpansion: () => void;
}

/** An error expands the fields, and they stay expanded once it is corrected. */
export function useExpansion(isInitiallyExpanded: boolean, hasError: boolean): Expansion {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return { isExpanded, toggleExpansion: () => setIsExpanded(!isExpanded) };
}

interface CollapsibleFieldsProps {
  isExpanded: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` when first expanded, and keeps their state and tasks when collapsed again.
 * iOS creates no views for collapsed `children`, so a sheet among them cannot open.
 */
export function CollapsibleFields({
  isExpanded,
  children,
}: CollapsibleFieldsProps): ReactElement | null {
  const [wasExpanded, setWasExpanded] = useState(isExpanded);
  if (isExpanded && !wasExpanded) {
    setWasExpanded(true);
  }
  return wasExpanded ? <View style={!isExpanded && styles.hidden}>{children}</View> : null;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
