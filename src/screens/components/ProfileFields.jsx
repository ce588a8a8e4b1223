import { useTranslation } from 'react-i18next'

import { describeError } from '../../tools/requestErrors'
import { Field, Panel } from '../../ui'
import PhotoEditor from './PhotoEditor'

const INPUTS = {
  displayName: { autoComplete: 'name', autoCapitalize: 'words' },
  phoneE164: { autoComplete: 'tel', inputMode: 'tel' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  gearNote: {}
}

/** `form` comes from `useProfileForm`. The server checks each field and names the one at fault. */
export default function ProfileFields({ form }) {
  const { t } = useTranslation()
  const { error } = form.saving

  return (
    <Panel isPadded>
      <PhotoEditor profile={form.profile} />
      {Object.entries(INPUTS).map(([field, inputProps]) => (
        <Field
          key={field}
          label={t(`profile.${field}.label`)}
          hint={t(`profile.${field}.hint`)}
          problem={error?.field === field ? describeError(t, error) : undefined}
          value={form.values[field]}
          onChangeText={text => form.edit({ [field]: text })}
          {...inputProps}
        />
      ))}
    </Panel>
  )
}
