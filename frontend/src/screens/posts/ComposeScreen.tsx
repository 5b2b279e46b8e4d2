import { MAX_POST_LENGTH, newPostSchema } from '@reencuentro/contracts/posts';

import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { publishPost } from '@/store/posts';

export function ComposeScreen({ navigation }: ScreenProps<'Compose'>) {
  const form = useApiForm({
    schema: newPostSchema,
    async onSubmit(post) {
      await publishPost(post);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen title="Nueva publicación" footer={<SubmitButton form={form} label="Publicar" />}>
      <ScrollContent>
        <Card>
          <TextField
            form={form}
            name="text"
            label="¿Qué quieres compartir?"
            multiline
            autoFocus
            maxLength={MAX_POST_LENGTH}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
