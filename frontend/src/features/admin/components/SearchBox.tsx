import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '../../../components/forms';
import { EmptyView } from '../../../components/ui';

const SEARCH_DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 40;

/** Calls `onSearch` when typing pauses. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}) {
  const [text, setText] = useState('');
  const submitSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => submitSearch.cancel(), [submitSearch]);

  return (
    <TextBox
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        submitSearch(newText.trim());
      }}
    />
  );
}

export function NoMatchView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      tone="neutral"
      picture="magnify"
      title={t('admin.noMatch')}
      message={t('admin.noMatchHint')}
    />
  );
}
