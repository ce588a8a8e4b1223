import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { describeError } from '../../tools/requestErrors'
import { ActionButton, EmptyState, Loading } from '../../ui'
import PageScroll from './PageScroll'

/** Stands where a query's data would: a spinner, or why it failed and a way to try again. */
export default function NotLoaded({ query }) {
  const { t } = useTranslation()
  const isOffline = useSelector(selectIsOffline)

  if (!query.error && !isOffline) return <Loading />
  return (
    <PageScroll>
      <EmptyState
        icon="cloud-alert-outline"
        title={t('errors.notLoaded')}
        text={describeError(t, query.error) ?? t('errors.unreachable')}
      >
        <ActionButton
          tone="tonal"
          icon="refresh"
          label={t('common.tryAgain')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    </PageScroll>
  )
}
