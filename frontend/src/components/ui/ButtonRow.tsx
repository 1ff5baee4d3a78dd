import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' } });

/** Puts two buttons side by side, or beneath each other when a label would wrap. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row $wrap>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}
