import { useServices } from '../../src/shared/config/services';
import { ListRow, RowGroup, SectionHeader } from '../../src/shared/ui';
import { useListDevEmailsQuery } from './api';

const VISIBLE_EMAIL_COUNT = 3;

/** Opens the link of a recorded e-mail, at the address by which this device reaches the server. */
export function SentEmails() {
  const { apiUrl, links } = useServices();
  const emails = useListDevEmailsQuery().data?.items.slice(-VISIBLE_EMAIL_COUNT).reverse();
  if (!emails?.length) return null;
  return (
    <>
      <SectionHeader title="Sent e-mails" />
      <RowGroup>
        {emails.map(({ to, subject, body }) => {
          const linkPath = body.match(/https?:\/\/[^/]+(\S+)/)?.[1];
          return (
            <ListRow
              key={body}
              title={subject}
              subtitle={to}
              onPress={linkPath && (() => links.openUrl(apiUrl + linkPath))}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
