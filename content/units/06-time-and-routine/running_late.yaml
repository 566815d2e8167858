id: running_late
title: Running late
goal: Say you are on your way and how long you need.
grammar: [present_continuous]
tip:
  title: For right now, add -chh-.
  text: 'Slip *-chh-* in before the person ending to say what is under way: *kori* is “I do” and *korchhi* is “I’m doing.” Everyone keeps the vowel of the *ami* form: *apni korchhen*, *tumi korchho*, *o korchhe*. After a vowel the sound doubles: *jacchhi*, “I’m going.”'
words:
  - id: deri
    script: দেরি
    romanization: deri
    english: delay, lateness
    partOfSpeech: noun
    searchTerms: [late]
    usageNote: 'Lateness “happens” to you: *amar deri hôbe*, “I’ll be late.” *deri kôra* suggests that it is your own doing.'
    culturalNote: In Dhaka and Kolkata, traffic is the excuse that nobody questions. A quick call to say you’ll be late is still appreciated.
    examples:
      - id: running_late_bit_late
        script: আমার একটু দেরি হবে।
        english: I’ll be a little late.
      - script: দেরি করবেন না।
        english: Please don’t be late.
  - id: taratari
    script: তাড়াতাড়ি
    romanization: taṛataṛi
    english: quickly, early
    partOfSpeech: adverb
    searchTerms: [hurry]
    usageNote: Context decides between “quickly” and “early.” Add *kôra* for “to hurry.”
    culturalNote: '*taṛataṛi firo*, “come back soon,” follows many a family member out the door.'
    examples:
      - script: একটু তাড়াতাড়ি করুন।
        english: Please hurry a little.
      - id: running_late_home_early
        script: আজ তাড়াতাড়ি বাড়ি@bari ফিরছি।
        english: I’m going home early today.
  - id: minit
    script: মিনিট
    romanization: miniṭ
    english: minute
    partOfSpeech: noun
    usageNote: 'The number takes no classifier: *dôsh miniṭ*. *êk miniṭ* on its own means “just a moment.”'
    culturalNote: '*pãch miniṭ* from a friend on the phone is reassurance rather than a measurement. Ask where they are, too.'
    examples:
      - script: এক মিনিট, আসছি!
        english: Just a minute, I’m coming!
      - id: running_late_ten_more
        script: আর দশ মিনিট লাগবে।
        english: It will take ten more minutes.
  - id: ghonta
    script: ঘণ্টা
    romanization: ghônṭa
    english: hour
    partOfSpeech: noun
    usageNote: 'It measures a length of time, never the time on the clock: *tin ghônṭa* is three hours, and *tinṭa* or *tinṭe* is three o’clock.'
    culturalNote: The word also means a bell, such as the one rung between school periods or at a temple door.
    examples:
      - id: running_late_one_hour
        script: যেতে এক ঘণ্টা লাগে।
        english: It takes an hour to get there.
      - script: আমি আট ঘণ্টা <ঘুমাই|ঘুমোই>।
        english: I sleep for eight hours.
  - id: toiri
    script: তৈরি
    romanization: toiri
    english: ready, made
    partOfSpeech: adjective
    usageNote: Alone it means “ready.” *toiri hôwa* is to get ready, and *toiri kôra* is to make something.
    culturalNote: 'In casual talk the English “ready” is at least as common, with Bengali grammar around it: *tumi reḍi?*'
    examples:
      - script: খাবার তৈরি, সবাই আসুন।
        english: The food is ready. Come, everyone.
      - id: running_late_getting_ready
        script: আমি তৈরি হচ্ছি।
        english: I’m getting ready.
  - id: age
    script: আগে
    romanization: age
    english: before, earlier
    partOfSpeech: adverb
    searchTerms: [ago]
    forms:
      - { script: আগের, romanization: ager, english: 'earlier, previous' }
    usageNote: After a possessive it means “before,” and after a length of time “ago.” At the start of a sentence it means “first.”
    culturalNote: '*age khan*, “eat first,” is how a host puts off whatever business you came about.'
    examples:
      - script: আটটার আগে আসুন।
        english: Please come before eight.
      - script: আগে চা খান, তারপর কাজ।
        english: Have tea first, and then work. (polite)
exercises:
  - { type: flashcard, word: deri }
  - { type: listening, word: taratari, distractors: [tarpor, aste, age] }
  - { type: matching, words: [minit, ghonta, toiri, age, deri] }
  - type: multipleChoice
    sentence: running_late_getting_ready
    words: [toiri]
    distractors:
      - script: আমি তৈরি।
        english: I’m ready.
      - script: আমি বাড়ি@bari যাচ্ছি।
        english: I’m going home.
      - script: আমি চা করছি।
        english: I’m making tea.
  - type: listening
    sentence: running_late_ten_more
    words: [minit]
    distractors:
      - script: আর পাঁচ মিনিট লাগবে।
        english: It will take five more minutes.
      - script: আর দশ টাকা লাগবে।
        english: It will take ten more <taka|rupees>.
      - running_late_one_hour
  - type: fillBlank
    sentence:
      script: আমি তাড়াতাড়ি আসছি।
      english: I’m coming quickly.
    words: [asha_come, taratari]
    gap: আসছি
    distractors: [আসছেন, আসছে]
  - type: fillBlank
    sentence:
      script: আমি দশটার আগে ফিরব।
      english: I’ll be back before ten.
    words: [age]
    gap: দশটার
    distractors: [দশটায়, দশটা]
  - type: sentenceBuilding
    sentence: running_late_bit_late
    words: [deri]
    placedTileCount: 1
    spareTiles: [আমি, আগে]
  - type: sentenceBuilding
    sentence:
      script: আরও এক ঘণ্টা লাগবে।
      english: It will take one more hour.
    words: [ghonta]
    placedTileCount: 1
    spareTiles: [মিনিট, লাগছি]
  - type: dialogue
    setting: For once, Tanvir has arrived before you
    turns:
      - speaker: tanvir
        script: স্যাম, তুমি কোথায়? আমি তো বসে@boshe আছি!
        english: Sam, where are you? I’m sitting here waiting!
      - intent: Say you’re coming but will be a little late
        word: deri
        sentence:
          script: আসছি, একটু দেরি হবে।
          english: I’m coming; I’ll be a little late.
        distractors:
          - script: আসছি, একটুও দেরি হবে না।
            english: I’m coming; I won’t be late at all.
      - speaker: tanvir
        script: সত্যি বলো, এখনো বাড়িতে?
        english: Tell the truth, are you still at home?
      - intent: Admit you’re getting ready and need ten minutes
        word: toiri
        sentence:
          script: হ্যাঁ, তৈরি হচ্ছি। দশ মিনিট!
          english: Yes, I’m getting ready. Ten minutes!
        distractors:
          - script: হ্যাঁ, ভাত খাচ্ছি। এক ঘণ্টা!
            english: Yes, I’m eating. One hour!
          - script: না, অফিসে যাচ্ছি। দশ মিনিট!
            english: No, I’m going to the office. Ten minutes!
      - speaker: tanvir
        script: ওই দশ মিনিট আমি চিনি@chena। তাড়াতাড়ি এসো!
        english: I know those ten minutes. Come quickly!
