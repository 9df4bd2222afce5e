import { sortBy } from '@damson/domain/lists';
import { alphabetical, matchesSearch } from '@damson/domain/text';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import CheckMark from '../../../components/CheckMark';
import { Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { formatDate } from '../../../src/i18n/dates';
import NoMatch from '../clients/NoMatch';
import { nameOf } from '../clients/wording';
import SheetSearchList from '../SheetSearchList';

const ClientOption = ({ client, isChosen, onPress }) => {
    const { t } = useTranslation();
    const { plan } = client;
    return (
        <Row
            role="checkbox"
            aria-checked={isChosen}
            title={nameOf(client)}
            detail={
                plan
                    ? t(`coaching.assign.on.${plan.status}`, {
                          title: plan.title,
                          date: formatDate(plan.endDate),
                      })
                    : t('coaching.reason.no_plan')
            }
            leading={<CheckMark checked={isChosen} />}
            chevron={false}
            onPress={onPress}
        />
    );
};

/** `value` is the ids of those chosen. They come first, and then those who need a plan. */
const ClientPickerSheet = ({ clients, value, onChange, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [search, setSearch] = useState('');
    const [chosenAtFirst] = useState(value);

    const found = sortBy(
        clients.filter(client => matchesSearch(nameOf(client), search)),
        client => !chosenAtFirst.includes(client.id),
        client => client.plan !== null,
        client => !client.reasons.includes('plan_ending'),
        client => alphabetical(nameOf(client)),
    );
    const foundIds = found.map(({ id }) => id);
    const areChosen = ids => ids.length > 0 && ids.every(id => value.includes(id));
    const toggle = ids =>
        onChange([...value.filter(id => !ids.includes(id)), ...(areChosen(ids) ? [] : ids)]);

    const footer = (
        <Inline wrap>
            <Button
                grow
                variant="tinted"
                label={t(areChosen(foundIds) ? 'coaching.assign.chooseNone' : 'coaching.assign.chooseAll')}
                onPress={() => toggle(foundIds)}
            />
            <Button grow label={t('common.done')} onPress={() => sheet.current.close()} />
        </Inline>
    );

    return (
        <Sheet
            ref={sheet}
            scrolls={false}
            title={t('coaching.assign.clients')}
            footer={footer}
            onClose={onClose}
        >
            <SheetSearchList
                label={t('coaching.list.search')}
                search={search}
                onSearch={setSearch}
                data={found}
                ListEmptyComponent={NoMatch}
                renderItem={({ item }) => (
                    <ClientOption
                        client={item}
                        isChosen={value.includes(item.id)}
                        onPress={() => toggle([item.id])}
                    />
                )}
            />
        </Sheet>
    );
};

export default ClientPickerSheet;
