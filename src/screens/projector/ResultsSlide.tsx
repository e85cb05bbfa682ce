import { type PropsWithChildren, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProjectorPage, ProjectorText } from './ProjectorPage';

const MIN_SLIDE_WIDTH = 1280;
const MIN_SLIDE_HEIGHT = 830;
/** Taller content scrolls, because its text would otherwise be too small for the back row. */
const MAX_SLIDE_HEIGHT = 1300;
const SLIDE_HEIGHT_STEP = 50;

/** Scales its page to the screen, so that the results fill a projector of any resolution. */
export function ResultsSlide({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption?: string }>) {
  const { width, height } = useWindowDimensions();
  const [requiredHeight, setRequiredHeight] = useState(MIN_SLIDE_HEIGHT);
  const scale = Math.min(width / MIN_SLIDE_WIDTH, height / requiredHeight);
  const slideSize = { width: width / scale, height: height / scale };

  // The slide grows in steps, since it also gets wider and its content then needs fewer rows.
  function growToFit(_contentWidth: number, contentHeight: number) {
    if (contentHeight <= Math.ceil(slideSize.height)) return;
    setRequiredHeight(Math.min(slideSize.height + SLIDE_HEIGHT_STEP, MAX_SLIDE_HEIGHT));
  }

  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <View className="absolute" style={{ ...slideSize, transform: [{ scale }] }}>
        <ProjectorPage onContentSizeChange={growToFit}>
          <View className="flex-row items-center gap-8">
            <ProjectorText variant="title" headingLevel={1} className="flex-1">
              {title}
            </ProjectorText>
            {caption ? <ProjectorText>{caption}</ProjectorText> : null}
          </View>
          {children}
        </ProjectorPage>
      </View>
    </View>
  );
}
