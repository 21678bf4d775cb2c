import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import type { Surface } from '../foundation/surface';

/** Screens stay mounted in stacks and tabs, so only the focused one may style the status bar. */
export function FocusedStatusBar({ surface }: { surface: Surface }): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle={surface === 'dark' ? 'light-content' : 'dark-content'} /> : null;
}
