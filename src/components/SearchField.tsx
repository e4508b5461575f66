import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Input } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface SearchFieldProps {
  label: string
  query: string
  onChange: (query: string) => void
  onFocus: () => void
}

export function SearchField({ label, query, onChange, onFocus }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center rounded border border-outline bg-card ps-3 web:focus-within:border-accent'>
      <Icon name='search' tone='secondaryText' size={18} />
      <Input
        role='searchbox'
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        className='min-h-11 px-3 py-1'
      />
      {query !== '' && <IconButton icon='x' label={t('clearSearch')} onPress={() => onChange('')} />}
    </View>
  )
}
