import { PeopleField, type PeopleFieldProps } from '@/components/people/PeopleField';
import { useT } from '../locales';
import { namesOf } from '../wording';

export function CardPeopleField(props: PeopleFieldProps) {
  return <PeopleField {...props} module="cards" placeholder={useT()('choosePeople')} describe={namesOf} />;
}
