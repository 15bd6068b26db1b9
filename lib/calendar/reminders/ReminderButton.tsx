import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PressableScale } from '@/lib/components/PressableScale';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { useTheme } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { canTakeReminder, type ReminderEvent } from './reminder-list';
import { useReminderToggle } from './use-reminder-toggle';

const ICON_SIZE = 21;

/** The bell. It renders nothing for an event that takes no reminder. */
export function ReminderButton({ event }: { event: ReminderEvent }) {
  const { t } = useLingui();
  const currentTime = useCurrentTime();
  const { isEnabled, toggleReminder } = useReminderToggle(event);
  const { subject } = event;

  if (!canTakeReminder(event, currentTime)) return null;
  return (
    <PressableScale
      role="switch"
      aria-label={t`Recordatorio: ${subject}`}
      aria-checked={isEnabled}
      haptic={false}
      pressedScale={0.85}
      onPress={() => void toggleReminder()}
      style={styles.button}
    >
      <BellIcon isFilled={isEnabled} />
    </PressableScale>
  );
}

/** Feather's bell as a drawing, because the icon font has no filled variant. */
function BellIcon({ isFilled }: { isFilled: boolean }) {
  const { colors } = useTheme();
  const color = isFilled ? colors.positive : colors.textTertiary;
  return (
    <Svg
      aria-hidden
      width={ICON_SIZE}
      height={ICON_SIZE}
      viewBox="0 0 24 24"
      fill={isFilled ? color : 'none'}
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M18 8A6 6 0 0 0 6 8c0 7-3 9-3 9h18s-3-2-3-9" />
      <Path d="M13.73 21a2 2 0 0 1-3.46 0" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
