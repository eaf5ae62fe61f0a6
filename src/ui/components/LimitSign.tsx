import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat, useMessages } from '../hooks/useMessages';
import { roadSign } from '../theme';
import { Text } from './Text';

export function LimitSign({ limitKmh, size }: { limitKmh: number; size: number }): ReactElement {
  const label = `${useMessages('common').limit} ${useFormat().speed(limitKmh)}`;
  const fontSize = size * (limitKmh < 100 ? 0.42 : 0.34);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.sign,
        { width: size, height: size, borderRadius: size / 2, borderWidth: size * 0.11 },
      ]}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: roadSign.ink, fontSize, lineHeight: fontSize * 1.2 }}
      >
        {limitKmh}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: roadSign.ground,
    borderColor: roadSign.ring,
    // The white rim of a real sign, which keeps the ring apart from a red field.
    outlineColor: roadSign.ground,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
});
