import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/inputs/TextField';
import { Notice } from '../../components/Notice';
import {
  hasSameOrigin,
  normalizeServerUrl,
  suggestNextcloudUrl,
} from '../../domain/sync/serverUrl';
import type { SyncAccount } from '../../domain/sync/syncAccount';
import { useAppStore } from '../../hooks/useAppStore';

const SAVED_PASSWORD_PLACEHOLDER = '••••••••••••';

type AccountFieldProps = ComponentProps<typeof TextField> & { name: keyof SyncAccount };

function AccountField({ name, ...fieldProps }: AccountFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<SyncAccount>({ name });
  return (
    <TextField
      ref={ref}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}

interface AccountFieldsProps {
  isReadOnly: boolean;
  isPasswordRejected: boolean;
}

export function AccountFields({ isReadOnly, isPasswordRejected }: AccountFieldsProps): ReactNode {
  const { control, setFocus, setValue } = useFormContext<SyncAccount>();
  const [url, username, password] = useWatch({ control, name: ['url', 'username', 'password'] });
  const syncUrl = useAppStore('settings', (state) => state.syncUrl);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const nextcloudUrl = suggestNextcloudUrl(url, username);
  const hasSavedPassword = hasSameOrigin(normalizeServerUrl(url), syncUrl);

  return (
    <>
      <AccountField
        name="url"
        label="Server URL"
        placeholder="cloud.example.org"
        inputMode="url"
        // A long address wraps, and Return still moves to the next field.
        multiline
        submitBehavior="submit"
        readOnly={isReadOnly}
        onSubmitEditing={() => setFocus('username')}
      />
      {nextcloudUrl !== null && !isReadOnly && (
        <Notice
          tone="warning"
          icon="bulb-outline"
          title="This looks like a Nextcloud page"
          message="Sync needs its WebDAV address."
          action={{
            label: 'Use the WebDAV address',
            onPress: () => setValue('url', nextcloudUrl, { shouldDirty: true }),
          }}
        />
      )}
      <AccountField
        name="username"
        label="Username"
        autoComplete="username"
        readOnly={isReadOnly}
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        name="password"
        label="App password"
        placeholder={hasSavedPassword ? SAVED_PASSWORD_PLACEHOLDER : undefined}
        hint={hasSavedPassword ? null : 'Kept in this phone’s secure storage.'}
        accessibilityHint={hasSavedPassword ? 'Leave empty to keep the saved password.' : undefined}
        autoComplete="current-password"
        enterKeyHint="done"
        secureTextEntry={!isPasswordVisible}
        readOnly={isReadOnly}
        isInvalid={isPasswordRejected}
        trailing={
          password !== '' && (
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              color="textMuted"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          )
        }
      />
    </>
  );
}
