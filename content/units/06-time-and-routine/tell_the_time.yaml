id: tell_the_time
title: Tell the time
goal: Ask and tell the time on the hour and half hour.
grammar: [clock_time]
tip:
  title: Hours take -ṭa.
  text: 'Add *-ṭa* to the number and follow it with *baje*, “strikes”: *shatṭa baje*, “it’s seven o’clock.” For “at seven,” the ending becomes *-ṭay*: *shatṭay*. Put *shaṛe* in front for half past that hour: *shaṛe shatṭa* is 7:30.'
words:
  - id: baja
    script: বাজা
    romanization: baja
    english: to ring, to strike (the hour)
    partOfSpeech: verb
    searchTerms: [o’clock]
    usageNote: Ask the time with *kôṭa baje?*, or *kôyṭa baje?* in Bangladesh. Phones and bells ring with the same verb.
    culturalNote: 'When something is ruined, people say that its twelve o’clock has struck: *baroṭa beje gechhe*.'
    examples:
      - id: tell_the_time_what_time
        script: এখন <কয়টা|কটা> বাজে?
        english: What time is it now?
      - script: রোজ <ছয়টায়|ছটায়> ঘড়িটা বাজে।
        english: The clock rings at six every day.
  - id: chhoy
    script: ছয়
    romanization: chhôy
    english: six
    partOfSpeech: number
    searchTerms: ['6', ৬]
    forms:
      - { script: ছটা, romanization: chhôṭa, english: 'six (things), six o’clock' }
      - { script: ছটায়, romanization: chhôṭay, english: at six o’clock }
    usageNote: 'Before *-ṭa* it often shortens: *chhôṭa*, “six o’clock.” The full *chhôyṭa* is common in Bangladesh.'
    culturalNote: The Bengali year has six seasons of two months each, which every child learns to recite in order.
    examples:
      - script: আমি <ছয়টায়|ছটায়> আসব।
        english: I’ll come at six.
      - script: আমরা ছয়জন।
        english: There are six of us.
  - id: shat_seven
    script: সাত
    romanization: shat
    english: seven
    partOfSpeech: number
    searchTerms: ['7', ৭]
    usageNote: End it with the tongue on the teeth. With the tongue curled back it becomes *shaṭ*, “sixty.”
    culturalNote: At a Hindu Bengali wedding the bride is carried around the groom seven times, a rite called *shat pak*.
    examples:
      - id: tell_the_time_seven_now
        script: এখন সাতটা বাজে।
        english: It’s seven o’clock now.
      - script: সাত কাপ চা লাগবে।
        english: We need seven cups of tea.
  - id: at
    script: আট
    romanization: aṭ
    english: eight
    partOfSpeech: number
    searchTerms: ['8', ৮]
    usageNote: In *aṭṭa*, “eight o’clock,” the two *ṭ* sounds merge into one long one. Said short, it is *aṭa*, “flour.”
    culturalNote: The Bengali digit for four looks just like a Western 8, which catches out visitors reading prices and bus numbers.
    examples:
      - id: tell_the_time_at_eight
        script: আমরা আটটায় খাব।
        english: We’ll eat at eight.
      - script: আটটা মিষ্টি দিন@dewa।
        english: Eight sweets, please.
  - id: noy_nine
    script: নয়
    romanization: nôy
    english: nine
    partOfSpeech: number
    searchTerms: ['9', ৯]
    forms:
      - { script: নটা, romanization: nôṭa, english: 'nine (things), nine o’clock' }
      - { script: নটায়, romanization: nôṭay, english: at nine o’clock }
    usageNote: It sounds the same as *nôy*, “is not,” but comes before a noun instead of ending the sentence. Nine o’clock is *nôṭa* or *nôyṭa*.
    culturalNote: '*nôy-chhôy kôra*, “to do nine-six,” means to squander or mishandle something, usually money.'
    examples:
      - script: <নয়টা|নটা> বাজে, চলো!
        english: It’s nine o’clock, let’s go! (familiar)
      - script: আমার কাছে শুধু নয়@noy_nine টাকা আছে।
        english: I only have nine <taka|rupees> on me.
  - id: dosh_ten
    script: দশ
    romanization: dôsh
    english: ten
    partOfSpeech: number
    searchTerms: ['10', ১০]
    usageNote: '*dôshṭa* is both “ten o’clock” and “ten of them.” With money, drop the classifier: *dôsh ṭaka*.'
    culturalNote: The goddess Durga is shown with ten arms, and her festival ends on *dôshomi*, the tenth day.
    examples:
      - script: এক কাপ চা দশ টাকা।
        english: A cup of tea is ten <taka|rupees>.
      - script: দশটার পরে@pore আসুন।
        english: Please come after ten.
  - id: share
    script: সাড়ে
    romanization: shaṛe
    english: half past, plus a half
    partOfSpeech: adjective
    usageNote: It adds a half to the number that follows, from three upward. One and a half and two and a half have their own words, *deṛ* and *aṛai*.
    culturalNote: 'Shoppers hear it as often as clock-watchers do: a price of 350 is *shaṛe tinsho*, “three and a half hundred.”'
    examples:
      - id: tell_the_time_half_past_eight
        script: এখন সাড়ে আটটা বাজে।
        english: It’s half past eight now.
      - script: সাড়ে পাঁচটায় দেখা হবে।
        english: See you at half past five.
exercises:
  - { type: flashcard, word: baja }
  - { type: matching, words: [chhoy, shat_seven, at, noy_nine, dosh_ten] }
  - { type: listening, word: dosh_ten, distractors: [chhoy, pach, char] }
  - { type: multipleChoice, word: noy_nine, optionLanguage: bengali, distractors: [chhoy, at, tin] }
  - type: listening
    sentence: tell_the_time_seven_now
    words: [shat_seven, baja]
    distractors:
      - script: এখন <ছয়টা|ছটা> বাজে।
        english: It’s six o’clock now.
      - script: এখন দশটা বাজে।
        english: It’s ten o’clock now.
      - script: এখন পাঁচটা বাজে।
        english: It’s five o’clock now.
  - type: multipleChoice
    sentence: tell_the_time_half_past_eight
    words: [share, at]
    distractors:
      - script: এখন সাড়ে সাতটা বাজে।
        english: It’s half past seven now.
      - script: এখন আটটা বাজে।
        english: It’s eight o’clock now.
      - script: এখন সাড়ে <নয়টা|নটা> বাজে।
        english: It’s half past nine now.
  - type: fillBlank
    sentence: tell_the_time_at_eight
    words: [at]
    gap: আটটায়
    distractors: [আটটার, আটজন]
  - type: fillBlank
    sentence: tell_the_time_what_time
    words: [baja]
    gap: বাজে
    distractors: [বাজি, বাজেন]
  - type: sentenceBuilding
    sentence:
      script: আমি সাড়ে <ছয়টায়|ছটায়> আসব।
      english: I’ll come at half past six.
    words: [share, chhoy]
    placedTileCount: 1
    spareTiles: [সাতটায়, বাজে]
  - type: dialogue
    setting: Bimal, a retired railway officer, is seeing you off to your train
    turns:
      - speaker: bimal
        script: স্যাম, ট্রেন <কয়টায়|কটায়>?
        english: Sam, what time is the train?
      - intent: Say it’s at half past ten
        word: dosh_ten
        sentence:
          script: সাড়ে দশটায়।
          english: At half past ten.
        distractors:
          - script: সাড়ে <নয়টায়|নটায়>।
            english: At half past nine.
          - script: ঠিক দশটায়।
            english: At ten sharp.
      - speaker: bimal
        script: তাহলে আর সময় নেই! ব্যাগ কোথায়?
        english: Then there’s no time to lose! Where’s your bag?
      - intent: Protest that it’s seven o’clock now
        word: shat_seven
        sentence:
          script: এখন তো সাতটা বাজে!
          english: But it’s seven o’clock now!
        distractors:
          - script: এখন তো সাড়ে আটটা বাজে!
            english: But it’s half past eight now!
      - speaker: bimal
        script: জানি। কিন্তু ট্রেন কারও জন্য অপেক্ষা করে@kôre না!
        english: I know. But a train waits for no one!
