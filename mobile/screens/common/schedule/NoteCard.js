import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { useTheme } from '../../../src/theme';

/** Where a plan stands, in a heading and a sentence, with any buttons or figures beneath. */
const NoteCard = ({ icon, tone, title, detail, chevron, children }) => (
    <Card>
        <Inline gap="md">
            {useTheme().isCramped ? null : <IconTile icon={icon} tone={tone} size={48} />}
            <Column grow gap="xs">
                <Text role="heading" variant="section">
                    {title}
                </Text>
                <Text tone="soft">{detail}</Text>
            </Column>
            {chevron ? <Icon name="chevron-forward" size={20} tone="soft" /> : null}
        </Inline>
        {children}
    </Card>
);

export default NoteCard;
