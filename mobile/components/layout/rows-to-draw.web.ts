import { RVEngagedIndicesTrackerImpl as RowByRow } from '@shopify/flash-list/dist/recyclerview/helpers/EngagedIndicesTracker';

type Update = Parameters<RowByRow['updateScrollOffset']>;

const reachWhileScrolling = 2.5;

/**
 * metro.config.js gives FlashList this in place of its own choice of rows. A browser scrolls by itself, and lays out and
 * paints the list anew for any change, so rows are drawn a screenful at a time, before those ahead run out.
 */
export class RVEngagedIndicesTrackerImpl extends RowByRow {
  private reach = 1;

  private hasRowsAhead(offset: number, layouts: Update[2]): boolean {
    const end = offset + layouts.getWindowsSize().height;
    const direction = Math.sign(offset - this.scrollOffset);
    const ahead = direction * this.drawDistance;
    const needed = layouts.getVisibleLayouts(offset + Math.min(0, ahead), end + Math.max(0, ahead));
    return needed.length > 0 && needed.every((index) => this.getEngagedIndices().includes(index));
  }

  override updateScrollOffset(...[offset, velocity, layouts]: Update) {
    const { drawDistance } = this;
    if (velocity && drawDistance > 0) {
      if (this.hasRowsAhead(offset, layouts)) return void (this.scrollOffset = offset);
      this.setScrollDirection(offset < this.scrollOffset ? 'backward' : 'forward');
      this.reach = reachWhileScrolling;
    }
    this.drawDistance *= this.reach;
    const rows = super.updateScrollOffset(offset, velocity, layouts);
    this.drawDistance = drawDistance;
    return rows;
  }
}
