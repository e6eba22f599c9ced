import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useQuestionStore } from '@/stores/question-store';
import { Button } from './button';
import { Chip } from './chip';
import { Dialog } from './dialog';
import { Field } from './field';
import { Row } from './layout';
import { Line } from './page';
import { POLICY_TITLE, PolicyDialog } from './policy-dialog';
import { Text } from './text';

export function QuestionDialog(): ReactNode {
  const question = useQuestionStore((state) => state.questions[0]);
  const [behindPolicy, setBehindPolicy] = useState<typeof question>();
  if (!question) return null;
  if (question === behindPolicy) return <PolicyDialog onClose={() => setBehindPolicy(undefined)} />;
  const { title, message, lines, offers, answers, dangerous, linksPrivacyPolicy, settle } = question;
  return (
    <Dialog
      title={title}
      onClose={() => settle(null)}
      actions={answers.map((answer, index) => (
        <Button
          key={answer}
          label={answer}
          kind={answer === dangerous ? 'danger' : index === 0 ? 'primary' : 'secondary'}
          onPress={() => settle(answer)}
        />
      ))}
    >
      {message ? <Text>{message}</Text> : null}
      {lines && (
        <View>
          {lines.map((line, index) => (
            <Line key={index} style={{ paddingVertical: SPACE.sm }}>
              <Text variant="label">{line}</Text>
            </Line>
          ))}
        </View>
      )}
      {offers?.answers[0] && (
        <Field label={offers.heading}>
          <Row wrap>
            {offers.answers.map((answer) => (
              <Chip key={answer} label={answer} onPress={() => settle(answer)} />
            ))}
          </Row>
        </Field>
      )}
      {linksPrivacyPolicy && (
        <Button kind="quiet" icon="shield" label={POLICY_TITLE} onPress={() => setBehindPolicy(question)} />
      )}
    </Dialog>
  );
}
