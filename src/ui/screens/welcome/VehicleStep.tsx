import type { ReactElement } from 'react';

import { Button } from '@/ui/components/Button';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { VehiclePicker } from '@/ui/components/VehiclePicker';
import { useMessages } from '@/ui/hooks/useMessages';

import { stepButtonStyle, StepPage } from './StepPage';

export function VehicleStep({ onNext }: { onNext: () => void }): ReactElement {
  const { done } = useMessages('common');
  const { vehicle } = useMessages('welcome');
  return (
    <StepPage
      buttons={
        <Button
          testID="welcome-next"
          kind="primary"
          label={done}
          onPress={onNext}
          style={stepButtonStyle}
        />
      }
    >
      <Section>
        <Text variant="title" role="heading">
          {vehicle.title}
        </Text>
        <Text isSoft>{vehicle.detail}</Text>
        <VehiclePicker />
      </Section>
    </StepPage>
  );
}
