import { useState } from 'react';
import {
  Button,
  ChoiceRow,
  DateField,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SearchPill,
  Segments,
  Select,
  SwitchRow,
  TextField,
} from '..';

export default { title: 'Controls' };

const shifts = [
  { value: 'early', label: 'Early' },
  { value: 'late', label: 'Late', badge: 2 },
];

export const Buttons = () => (
  <>
    {(['accent', 'tinted', 'outline', 'danger', 'text'] as const).map((kind) => (
      <Button key={kind} kind={kind} label={kind} onPress={() => {}} />
    ))}
    <Button busy label="busy" onPress={() => {}} />
    <Row>
      {(['plain', 'glass', 'accent'] as const).map((kind) => (
        <IconButton key={kind} kind={kind} icon="notifications-outline" label={kind} badge={4} onPress={() => {}} />
      ))}
    </Row>
  </>
);

export function Fields() {
  const [text, setText] = useState('');
  const [day, setDay] = useState('2027-01-31');
  return (
    <>
      <SearchPill value={text} onChange={setText} />
      <TextField label="Name" hint="As on the rota" value={text} onChangeText={setText} />
      <TextField label="Password" secret error="At least 10 characters" />
      <DateField mode="date" label="First day" value={day} onChange={setDay} />
    </>
  );
}

export function Choices() {
  const [shift, setShift] = useState('early');
  return (
    <>
      <Segments choices={shifts} value={shift} onChange={setShift} />
      <Segments loose choices={shifts} value={shift} onChange={setShift} />
      <Select label="Shift" choices={shifts} value={shift} onChange={setShift} />
    </>
  );
}

export function Rows() {
  const [isOn, setOn] = useState(true);
  return (
    <RowGroup>
      <ListRow icon="folder-outline" tone="gold" title="Handbook" subtitle="12 documents" onPress={() => {}} />
      <SwitchRow title="Voice messages" value={isOn} onChange={setOn} />
      <ChoiceRow title="Night shift" checked={isOn} onPress={() => setOn(!isOn)} />
    </RowGroup>
  );
}
