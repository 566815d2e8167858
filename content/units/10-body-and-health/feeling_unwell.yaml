id: feeling_unwell
title: I don’t feel well
goal: Describe your symptoms.
grammar: []
tip:
  title: An illness “has happened” to you.
  text: 'Use the possessive, the illness and *hoyechhe*: *amar jôr hoyechhe*, “I have a fever.” For something that keeps happening, such as coughing, switch to *hocchhe*. The adjective *ôshustho* is different and takes a plain subject: *ami ôshustho*.'
words:
  - id: jor
    script: জ্বর
    romanization: jôr
    english: fever
    partOfSpeech: noun
    usageNote: 'A fever can “happen” or “come”: *jôr hoyechhe* or *jôr eshechhe*. The b tucked under the first letter is silent.'
    culturalNote: Household thermometers usually read in Fahrenheit, so *êksho dui* is a fever of 102. A damp cloth on the forehead is the first home remedy.
    examples:
      - script: রাতে আমার জ্বর এসেছিল।
        english: I ran a fever during the night.
      - script: এখন আর জ্বর নেই।
        english: The fever is gone now.
  - id: kashi
    script: কাশি
    romanization: kashi
    english: cough
    partOfSpeech: noun
    usageNote: Say *kashi hoyechhe* for having a cough and *kashi hocchhe* for the coughing itself.
    culturalNote: Cough once at the table and somebody will suggest ginger tea, or honey with tulsi leaves.
    examples:
      - script: রাতে খুব কাশি হয়।
        english: The cough gets bad at night.
      - script: আপনার কাশি কতদিন ধরে@dhore?
        english: How long have you had the cough?
  - id: shordi
    script: সর্দি
    romanization: shordi
    english: head cold
    partOfSpeech: noun
    synonyms: [thanda]
    searchTerms: [runny nose]
    usageNote: This is the runny, blocked nose, never cold weather. It often pairs up with a cough as *shordi kashi*.
    culturalNote: Colds are commonly blamed on a change of season, wet hair or iced drinks. Expect to be steered away from the fridge.
    examples:
      - script: বাচ্চাটার সর্দি হয়েছে।
        english: The child has a cold.
      - script: জ্বর নেই, শুধু একটু সর্দি।
        english: There’s no fever, just a slight cold.
  - id: gola
    script: গলা
    romanization: gôla
    english: throat, voice
    partOfSpeech: noun
    searchTerms: [neck]
    usageNote: 'A sore throat is *gôla bêtha*. When you go hoarse, your throat has “sat down”: *gôla boshe gechhe*.'
    culturalNote: Singers are praised for their throat. Tell someone their *gôla* is *mishṭi* and you have admired their voice.
    examples:
      - script: আমার গলা ব্যথা করছে।
        english: I have a sore throat.
      - script: মিতার গানের গলা খুব মিষ্টি।
        english: Mita has a very sweet singing voice.
  - id: oshustho
    script: অসুস্থ
    romanization: ôshustho
    english: sick
    partOfSpeech: adjective
    searchTerms: [ill]
    usageNote: 'As an adjective it needs no verb in the present: *uni ôshustho*. For the past, add a form such as *chhilam* or *chhilen*.'
    culturalNote: It sounds a little more serious than *shorir kharap*, which makes it the word for telling your office that you can’t come in.
    examples:
      - script: মা একটু অসুস্থ।
        english: Mom is a little unwell.
      - script: গত সপ্তাহে আমি অসুস্থ ছিলাম।
        english: I was sick last week.
  - id: bomi
    script: বমি
    romanization: bomi
    english: vomiting
    partOfSpeech: noun
    searchTerms: [nausea]
    usageNote: '*bomi hoyechhe* means that you threw up. Double the word for nausea: *bomi bomi lagchhe*.'
    culturalNote: There is no need for a euphemism. On a long bus ride, say *bomi pacchhe*, “I’m going to be sick,” and people will help you to a window or find a bag.
    examples:
      - script: সকালে দুবার বমি হয়েছে।
        english: I threw up twice this morning.
      - script: আমার বমি বমি লাগছে।
        english: I feel nauseated.
exercises:
  - { type: multipleChoice, word: jor, distractors: [kashi, betha, khide] }
  - { type: flashcard, word: oshustho }
  - { type: matching, words: [kashi, shordi, gola, bomi, jor] }
  - { type: listening, word: shordi, distractors: [shorir, shobji, kashi] }
  - type: listening
    sentence:
      script: রাতে তিনবার বমি হয়েছে।
      english: I threw up three times in the night.
    words: [bomi]
    distractors:
      - script: রাতে অনেক কাশি হয়েছে।
        english: I coughed a lot in the night.
      - script: তিন দিন@din ধরে@dhore জ্বর।
        english: I’ve had a fever for three days.
      - script: রাতে একদম ঘুম হয়নি।
        english: I didn’t sleep at all in the night.
  - type: fillBlank
    sentence:
      script: রিনার জ্বর হয়েছে।
      english: Rina has a fever.
    words: [jor]
    gap: রিনার
    distractors: [রিনা, রিনাকে]
  - type: sentenceBuilding
    sentence:
      script: আমার গলা ব্যথা করছে না।
      english: My throat doesn’t hurt.
    words: [gola]
    placedTileCount: 1
    spareTiles: [করছি, মাথা]
  - type: fillBlank
    sentence:
      script: উনি <দুই|দু> সপ্তাহ ধরে@dhore অসুস্থ।
      english: He has been sick for two weeks.
    words: [oshustho]
    gap: উনি
    distractors: [ওঁর, ওঁকে]
  - type: multipleChoice
    sentence:
      script: আমার কাশি নেই।
      english: I don’t have a cough.
    words: [kashi]
    optionLanguage: bengali
    distractors:
      - script: আমার সর্দি নেই।
        english: I don’t have a cold.
      - script: আমার কাশি আছে।
        english: I have a cough.
      - script: ওর কাশি নেই।
        english: He doesn’t have a cough.
  - type: dialogue
    setting: Mita calls and hears you croak
    turns:
      - speaker: mita
        script: স্যাম, তোমার গলায় কী হয়েছে?
        english: Sam, what’s happened to your voice?
      - intent: Say that you have a cold and a cough
        word: shordi
        script: আমার সর্দি আর কাশি হয়েছে।
        english: I have a cold and a cough.
        distractors:
          - script: আমার জ্বর আর বমি হয়েছে।
            english: I’ve had a fever and vomiting.
          - script: আমার হাতে আর পায়ে ব্যথা।
            english: My arms and legs ache.
      - speaker: mita
        script: জ্বরও আছে?
        english: Do you have a fever too?
      - intent: Say no, it’s only a sore throat
        word: gola
        script: না, শুধু গলা ব্যথা করছে।
        english: No, it’s just that my throat hurts.
        distractors:
          - script: না, শুধু মাথা ব্যথা করছে।
            english: No, it’s just that my head hurts.
          - script: হ্যাঁ, কাল থেকে@theke খুব জ্বর।
            english: Yes, a high fever since yesterday.
      - speaker: mita
        script: তাহলে আজ আর গান@gan নয়@noy_is_not। গরম চা খাও!
        english: No singing today, then. Drink some hot tea!
