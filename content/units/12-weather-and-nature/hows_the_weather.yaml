id: hows_the_weather
title: How’s the weather?
goal: Make small talk about the weather.
grammar: []
tip:
  title: Weather needs no “it.”
  text: 'Just say when and what: *aj khub gôrom*, “it’s very hot today.” Each kind of weather has its own verb. Sunshine “rises,” *rod uṭhechhe*, heat “falls,” *gôrom poṛechhe*, and the sky “does” clouds, *megh korechhe*.'
words:
  - id: abohawa
    script: আবহাওয়া
    romanization: abohawa
    english: weather
    partOfSpeech: noun
    usageNote: 'Use it to ask about or sum up the weather: *abohawa kêmon?* For details, drop it and just name the heat, sun or rain.'
    culturalNote: Good weather in Bengal often means cloudy and cool. After weeks of heat, a gray, breezy day puts everyone in a fine mood.
    examples:
      - script: আজ আবহাওয়া খুব সুন্দর।
        english: The weather is lovely today.
      - script: আপনার দেশের আবহাওয়া কেমন?
        english: What’s the weather like in your country?
  - id: rod
    script: রোদ
    romanization: rod
    english: sunshine
    partOfSpeech: noun
    searchTerms: [sunny]
    usageNote: This is the light and heat you feel, while the sun itself is *shurjo*. “In the sun” is *rode*.
    culturalNote: People dodge the sun for most of the year, often under an umbrella. In winter they seek it out, and quilts and jars of pickle go up to the roof.
    examples:
      - script: বাইরে খুব রোদ।
        english: It’s very sunny outside.
      - script: কাপড়গুলো রোদে দাও।
        english: Put the clothes out in the sun.
  - id: akash
    script: আকাশ
    romanization: akash
    english: sky
    partOfSpeech: noun
    usageNote: A clear sky is “clean,” *akash porishkar*. Things in the sky are *akashe*.
    culturalNote: Someone astonished by news is said to fall from the sky, *akash theke pôṛa*. Akash is a popular boy’s name as well.
    examples:
      - script: আজ আকাশ একদম পরিষ্কার।
        english: The sky is perfectly clear today.
      - script: ছাদ থেকে@theke আকাশ দেখছি।
        english: I’m looking at the sky from the roof.
  - id: megh
    script: মেঘ
    romanization: megh
    english: cloud
    partOfSpeech: noun
    usageNote: '*megh korechhe* means that it has clouded over. The adjective “cloudy” is *meghla*.'
    culturalNote: Dark clouds stand for relief and longing more than gloom, and Tagore’s monsoon songs are full of them.
    examples:
      - script: আকাশে মেঘ করেছে।
        english: The sky has clouded over.
      - script: মেঘগুলো কী কালো!
        english: How dark the clouds are!
  - id: batash
    script: বাতাস
    romanization: batash
    english: wind, air
    partOfSpeech: noun
    searchTerms: [breeze]
    usageNote: It is both the air and a breeze, and *batash kôra* is to fan someone. In Kolkata, *hawa* is more common for a breeze you feel.
    culturalNote: When the power fails on a hot evening, households move to the roof or balcony to catch the air, and palm-leaf fans come out.
    examples:
      - script: আজ একটুও বাতাস নেই।
        english: There isn’t a breath of wind today.
      - script: এই ঘরে অনেক আলো বাতাস।
        english: This room gets plenty of light and air.
  - id: bhishon
    script: ভীষণ
    romanization: bhishon
    english: terribly, extremely
    partOfSpeech: adverb
    synonyms: [khub, onek]
    usageNote: 'Put it where *khub* would go when “very” isn’t enough. It works for good things too: *bhishon bhalo*.'
    culturalNote: In literature it means “fearsome,” but in conversation it is pure emphasis. Speakers stretch the first syllable to show how much they mean it.
    examples:
      - script: আজ ভীষণ গরম পড়েছে।
        english: It’s terribly hot today.
      - script: গানটা আমার ভীষণ ভালো লাগে।
        english: I absolutely love that song.
exercises:
  - { type: flashcard, word: abohawa }
  - { type: matching, words: [rod, akash, megh, batash] }
  - { type: listening, word: bhishon, distractors: [ektu, pray, abar] }
  - { type: multipleChoice, word: batash, optionLanguage: bengali, distractors: [akash, rod, alo] }
  - type: listening
    sentence:
      script: আকাশে একটুও মেঘ নেই।
      english: There isn’t a cloud in the sky.
    words: [megh, akash]
    distractors:
      - script: আকাশে অনেক মেঘ করেছে।
        english: The sky has really clouded over.
      - script: বাইরে একটুও বাতাস নেই।
        english: There isn’t a breath of wind outside.
      - script: ছাদে একটুও রোদ নেই।
        english: There’s no sun at all on the roof.
  - type: fillBlank
    sentence:
      script: আজ আবহাওয়া কেমন?
      english: How’s the weather today?
    words: [abohawa]
    gap: কেমন
    distractors: [কে, কত, কখন]
  - type: multipleChoice
    sentence:
      script: কাল ভীষণ গরম ছিল।
      english: It was terribly hot yesterday.
    words: [bhishon]
    distractors:
      - script: কাল ভীষণ ঠান্ডা ছিল।
        english: It was terribly cold yesterday.
      - script: কাল ভীষণ গরম পড়বে।
        english: It will be terribly hot tomorrow.
      - script: কাল গরম কম ছিল।
        english: It was less hot yesterday.
  - type: fillBlank
    sentence:
      script: এত রোদে হাঁটবেন না।
      english: Don’t walk in such strong sun. (polite)
    words: [rod]
    gap: রোদে
    distractors: [রোদের, রোদটা]
  - type: sentenceBuilding
    sentence:
      script: আজকের আবহাওয়া ভালো না।
      english: Today’s weather isn’t good.
    words: [abohawa]
    placedTileCount: 1
    spareTiles: [মেঘ, নই]
  - type: dialogue
    setting: Meeting your neighbor at the gate at noon
    turns:
      - speaker: neighbor
        script: কী গরম পড়েছে, দেখেছেন?
        english: Can you believe this heat?
      - intent: Agree that the sun is fierce today
        word: rod
        script: হ্যাঁ, আজ ভীষণ রোদ।
        english: Yes, the sun is fierce today.
        distractors:
          - script: হ্যাঁ, আজ ভীষণ জ্যাম।
            english: Yes, the traffic is terrible today.
          - script: না, আজ একদম রোদ নেই।
            english: No, there’s no sun at all today.
      - speaker: neighbor
        script: আপনার দেশে এখন আবহাওয়া কেমন?
        english: What’s the weather like in your country now?
      - intent: Say that it is cold and the sky is always cloudy
        word: megh
        script: ঠান্ডা, আর আকাশে সবসময় মেঘ।
        english: Cold, and the sky is always cloudy.
        distractors:
          - script: ঠান্ডা, কিন্তু আকাশ সবসময় নীল।
            english: Cold, but the sky is always blue.
          - script: গরম, আর একটুও বাতাস নেই।
            english: Hot, and there isn’t a breath of wind.
      - speaker: neighbor
        script: কী সুন্দর! আমাকেও নিয়ে চলুন!
        english: How lovely! Take me with you!
