import type { TeamFields } from '@reencuentro/contracts/teams';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { type PropsWithChildren, useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from '@/components/form/Field';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { MemberPickerSheet } from '@/components/members/MemberPickerSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { formatGradYear } from '@/utils/text';

type TeamForm = FieldProps<TeamFields, TeamFields>['form'];

interface RosterRowProps extends PropsWithChildren {
  removeLabel: string;
  errorMessage: string | undefined;
  onRemove: () => void;
}

function RosterRow({ removeLabel, errorMessage, onRemove, children }: RosterRowProps) {
  return (
    <Column>
      <Row gap={0}>
        <Column isFlexible>{children}</Column>
        <IconButton icon="x" color="secondaryText" label={removeLabel} onPress={onRemove} />
      </Row>
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

function useRosterField(form: TeamForm, name: 'memberIds' | 'guestNames') {
  const { field, formState } = useController({ control: form.control, name });
  const values = field.value ?? [];
  const errors = formState.errors[name];
  return {
    values,
    setValues: (newValues: string[]) => field.onChange(newValues),
    errorMessage: errors?.message,
    getRowProps: (rowIndex: number) => ({
      errorMessage: errors?.[rowIndex]?.message,
      onRemove: () => field.onChange(values.filter((_value, index) => index !== rowIndex)),
    }),
  };
}

export function MembersField({
  form,
  initialMembers,
}: {
  form: TeamForm;
  initialMembers: MemberSummary[];
}) {
  const {
    values: memberIds,
    setValues,
    errorMessage,
    getRowProps,
  } = useRosterField(form, 'memberIds');
  const [knownMembers, setKnownMembers] = useState(initialMembers);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addMember(member: MemberSummary) {
    setKnownMembers([...knownMembers, member]);
    setValues([...memberIds, member.id]);
  }

  return (
    <FieldFrame label="Con cuenta" errorMessage={errorMessage}>
      {memberIds.map((memberId, index) => {
        const member = knownMembers.find(({ id }) => id === memberId);
        return (
          member && (
            <RosterRow
              key={memberId}
              removeLabel={`Quitar a ${member.fullName}`}
              {...getRowProps(index)}
            >
              <MemberHeadline
                member={member}
                details={[formatGradYear(member)]}
                linksToProfile={false}
              />
            </RosterRow>
          )
        );
      })}
      <Button
        label="Buscar en el directorio"
        icon="search"
        variant="outline"
        size="small"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          title="Agregar jugador"
          excludedIds={memberIds}
          onSelect={addMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function GuestsField({ form }: { form: TeamForm }) {
  const {
    values: names,
    setValues,
    errorMessage,
    getRowProps,
  } = useRosterField(form, 'guestNames');

  function changeName(rowIndex: number, newName: string) {
    setValues(names.map((name, index) => (index === rowIndex ? newName : name)));
  }

  return (
    <FieldFrame label="Sin cuenta" errorMessage={errorMessage}>
      {names.map((name, index) => (
        <RosterRow
          key={index}
          removeLabel={`Quitar jugador sin cuenta ${index + 1}`}
          {...getRowProps(index)}
        >
          <TextInput
            aria-label={`Jugador sin cuenta ${index + 1}`}
            placeholder="Nombre y apellido"
            autoCapitalize="words"
            autoFocus={name === ''}
            value={name}
            onChangeText={(newName) => changeName(index, newName)}
          />
        </RosterRow>
      ))}
      <Button
        label="Escribir un nombre"
        icon="pencil"
        variant="outline"
        size="small"
        onPress={() => setValues([...names, ''])}
      />
    </FieldFrame>
  );
}
