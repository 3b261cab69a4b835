import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { borderWidths, radius, sizes, spacing, textStyles } from '@/constants/theme';
import { useMassField } from '@/hooks/mass/useMassField';
import type { MassFormProps } from '@/hooks/mass/useMassForm';
import { createStylesHook } from '@/hooks/useTheme';
import { formatKg, sumAxleKg, type MassLimits } from '@/server/src/domain/mass';

const MAX_CHARACTERS = 9;

interface AxleGroupRowProps extends MassFormProps {
  group: MassLimits['axleGroups'][number];
  index: number;
}

function AxleGroupRow({ group: { name, limitKg }, index, ...props }: AxleGroupRowProps): ReactNode {
  const styles = useStyles();
  const { inputProps, error, isFocused } = useMassField(props, {
    name: `axleKg.${index}`,
    limitKg,
    nextAxleIndex: index + 1,
  });
  const { grossKg, axleKg } = props.typedWeights;
  const isOver = (axleKg[index] ?? 0) > limitKg;

  return (
    <Column gap="xs">
      <Row>
        <Column grow gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            Limit {formatKg(limitKg)}
          </Text>
        </Column>
        <Row
          gap="none"
          style={[
            styles.field,
            isFocused && styles.focusedField,
            (isOver || Boolean(error)) && styles.invalidField,
          ]}
        >
          <TextInput
            {...inputProps}
            autoFocus={grossKg > 0 && index === axleKg.indexOf(0)}
            aria-label={`${name} mass`}
            maxLength={MAX_CHARACTERS}
            style={[styles.input, isOver && styles.overLimitInput]}
          />
          <Text variant="bodyLarge" color="muted">
            kg
          </Text>
        </Row>
      </Row>
      {Boolean(error) && (
        <Row justify="flex-end">
          <FieldError message={error} />
        </Row>
      )}
    </Column>
  );
}

export function AxleGroupsCard(props: MassFormProps): ReactNode {
  const {
    field: { value: isGrossOnly, onChange },
  } = useController({ control: props.form.control, name: 'isGrossOnly' });
  const totalKg = sumAxleKg(props.typedWeights);
  return (
    <Card>
      <Row>
        <Text grow role="heading" variant="item">
          Axle groups
        </Text>
        {totalKg > 0 && <Text color="muted">Total {formatKg(totalKg)}</Text>}
      </Row>
      {!isGrossOnly &&
        props.limits.axleGroups.map((group, index) => (
          <AxleGroupRow key={index} {...props} group={group} index={index} />
        ))}
      <Checkbox label="Weighbridge gives gross only" value={isGrossOnly} onChange={onChange} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: {
      width: '44%',
      minHeight: sizes.touchTarget,
      paddingRight: spacing.md,
      borderWidth: borderWidths.regular,
      borderRadius: radius.control,
      borderColor: colors.controlBorder,
    },
    focusedField: {
      borderWidth: borderWidths.strong,
      borderColor: colors.primaryText,
      backgroundColor: colors.primaryFill,
    },
    invalidField: { borderWidth: borderWidths.strong, borderColor: colors.danger },
    input: {
      ...textStyles.number,
      fontSize: textStyles.section.fontSize,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: spacing.sm,
      textAlign: 'right',
      color: colors.text,
    },
    overLimitInput: { color: colors.dangerText },
  }),
);
