import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView, SegmentedControl } from '../../design';
import type { CreateParams } from '../../navigation/types';
import {
  generationToolSelected,
  selectGenerationTool,
  useAppDispatch,
  useAppSelector,
  type GenerationTool,
} from '../../state';
import { GenerateBar } from './GenerateBar';
import { MusicFields } from './MusicFields';
import { useGenerate } from './useGenerate';
import { hasPrefill, usePrefill } from './usePrefill';
import { useSourceUploads } from './useSourceUploads';
import { VisualFields } from './VisualFields';

const TOOLS: GenerationTool[] = ['image', 'video', 'music'];

export function CreateForm({ params }: { params: CreateParams | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const tool = useAppSelector(selectGenerationTool);
  const generation = useGenerate(tool);
  const uploads = useSourceUploads();
  const isUploading = tool !== 'music' && uploads[tool].pendingPhotos.length > 0;
  usePrefill(params);

  return (
    <FormScrollView
      tabBarHeight={tabBarHeight}
      footer={
        <GenerateBar
          tool={tool}
          generation={generation}
          isUploading={isUploading}
          isCostShown={hasPrefill(params)}
        />
      }
    >
      <SegmentedControl
        testID="create-tool"
        options={TOOLS.map(value => ({ value, label: t(`tools.${value}`) }))}
        value={tool}
        onChange={value => dispatch(generationToolSelected(value))}
      />
      {tool === 'music' ? (
        <MusicFields isPromptRequired={generation.isAttempted} />
      ) : (
        <VisualFields
          tool={tool}
          isPromptRequired={generation.isAttempted}
          upload={uploads[tool]}
        />
      )}
    </FormScrollView>
  );
}
