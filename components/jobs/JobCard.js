import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Plate } from '../ui/Plate';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { JobStatusPill } from './JobStatusPill';

/** A job in a list: a title and grey `lines`. Children, such as buttons, lie outside the tapped area. */
export function JobCard({ kind, job, pill, title, lines = [], onPress, children }) {
  const summary = (
    <>
      <Row between wrap>
        {pill ?? <JobStatusPill kind={kind} job={job} />}
        {job.plate ? <Plate plate={job.plate} /> : null}
      </Row>
      <Text variant="heading">{title}</Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} color="secondary">
          {line}
        </Text>
      ))}
    </>
  );
  return (
    <Card>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
