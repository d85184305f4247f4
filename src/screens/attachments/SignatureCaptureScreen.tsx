import { zodResolver } from '@hookform/resolvers/zod';
import { invariant } from 'es-toolkit/util/invariant';
import type { TFunction } from 'i18next';
import Eraser from 'lucide-react-native/icons/eraser';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/FieldError';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../constants/theme';
import { isSignatureEmpty, type Stroke } from '../../domain/attachments/signature';
import { useAdapters } from '../../hooks/useAdapters';
import { useProfile } from '../../hooks/useProfile';
import { useUserServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { SignaturePad } from './SignaturePad';
import { useSaveCapture } from './useSaveCapture';

const MAX_NAME_LENGTH = 100;
/** Below this window height, as on a phone held sideways, the name is beside the pad. */
const MIN_STACKED_HEIGHT = 480;

interface SignatureValues {
  signerName: string;
  strokes: Stroke[];
}

function createSchema(t: TFunction): z.ZodType<SignatureValues> {
  return z.object({
    signerName: z.string().trim().min(1, t('attachments.signature.nameRequired')),
    strokes: z
      .custom<Stroke[]>()
      .refine((strokes) => !isSignatureEmpty(strokes), t('attachments.signature.required')),
  });
}

export function SignatureCaptureScreen({
  route: { params: target },
  navigation,
}: ScreenProps<'SignatureCapture'>): ReactElement {
  const { t } = useTranslation();
  const { captureSvgAsPng } = useAdapters();
  const { uploads } = useUserServices();
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const exportRef = useRef<Svg>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(createSchema(t)),
    defaultValues: { signerName: useProfile().user.displayName, strokes: [] },
  });
  const {
    field: { value: strokes, onChange: setStrokes },
    fieldState,
  } = useController({ control, name: 'strokes' });
  const { saveCapture, closeScreen, errorMessage } = useSaveCapture(strokes.length > 0);

  // On iOS a stroke to the right would otherwise start the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function addStroke(stroke: Stroke): void {
    Keyboard.dismiss();
    setStrokes([...getValues('strokes'), stroke]);
  }

  async function acceptSignature({ signerName }: SignatureValues): Promise<void> {
    const isSaved = await saveCapture(async () => {
      invariant(exportRef.current, 'The drawing is not mounted');
      await uploads.addSignature(target, await captureSvgAsPng(exportRef.current), signerName);
    });
    if (isSaved) closeScreen(t('attachments.signature.saved'));
  }

  return (
    <Screen
      layout="fill"
      title={t('attachments.signature.title', { owner: target.owner.ownerLabel })}
      actionBar={
        <>
          <Button
            variant="outline"
            icon={Eraser}
            label={t('attachments.signature.clear')}
            isDisabled={strokes.length === 0}
            onPress={() => void setStrokes([])}
          />
          <Button
            isFlexible
            label={t('attachments.signature.accept')}
            onPress={() => handleSubmit(acceptSignature)()}
          />
        </>
      }
    >
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <View style={isSideBySide && styles.sideField}>
          <FormTextField
            control={control}
            name="signerName"
            label={t('attachments.signature.signerName')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus
          />
        </View>
        <Column gap="sm" isFlexible>
          <SignaturePad
            strokes={strokes}
            onStroke={addStroke}
            isInvalid={fieldState.invalid}
            exportRef={exportRef}
          />
          <FieldError message={fieldState.error?.message ?? errorMessage} />
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, padding: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  sideField: { width: 200 },
});
