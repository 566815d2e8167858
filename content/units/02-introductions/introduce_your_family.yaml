id: introduce_your_family
title: Introduce your family
goal: Introduce a partner and children.
grammar: [plural_pronouns]
tip:
  title: From one person to several.
  text: 'Pronouns become plural with *-ra*: *amra* is “we,” *tomra* and *apnara* are “you all,” and *ora* is “they.” For “our,” “your” and “their,” the ending is *-der*, as in *amader meye*, “our daughter.” Verbs don’t change for number, so it is *ami thaki* and *amra thaki*.'
words:
  - id: shami
    script: স্বামী
    romanization: shami
    english: husband
    partOfSpeech: noun
    usageNote: It is the word English borrowed as “swami,” but Bengali says it without the w. To ask about someone else’s husband, use polite verbs.
    culturalNote: It is the proper word for introductions and forms. Among friends, women often say *bôr* or the English “husband,” and in Bangladesh also *jamai*.
    examples:
      - id: introduce_your_family_this_is_my_husband
        script: ইনি আমার স্বামী।
        english: This is my husband. (polite)
      - script: আপনার স্বামী কী করেন?
        english: What does your husband do? (polite)
  - id: stri
    script: স্ত্রী
    romanization: stri
    english: wife
    partOfSpeech: noun
    usageNote: Begin with a plain s, not sh. This is the respectful word, while *bou* is the informal one used among family and friends.
    culturalNote: 'People rarely call a friend’s wife by her name alone. She is treated as a brother’s wife: *bhabi* among Muslims and *boudi* among Hindus.'
    examples:
      - id: introduce_your_family_my_wifes_name_is_mita
        script: আমার স্ত্রীর নাম মিতা।
        english: My wife’s name is Mita.
      - script: আপনার স্ত্রী কেমন আছেন?
        english: How is your wife? (polite)
  - id: chhele
    script: ছেলে
    romanization: chhele
    english: son, boy
    partOfSpeech: noun
    usageNote: 'After *amar* or a parent’s name it means “son,” and otherwise “boy.” Join it to *meye* for “children”: *chhele-meye*.'
    culturalNote: A man can be called a *chhele* well into his thirties. When a marriage is being discussed, *chhele ki kôre?* asks what the groom does for a living.
    examples:
      - id: introduce_your_family_our_son_is_very_young
        script: আমাদের ছেলে খুব ছোট।
        english: Our son is very young.
      - script: তানভীর ভালো ছেলে।
        english: Tanvir is a good kid.
  - id: meye
    script: মেয়ে
    romanization: meye
    english: daughter, girl
    partOfSpeech: noun
    usageNote: Say it in two syllables, *me-ye*. *amar meye* is “my daughter,” while *êkṭa meye* is “a girl” or “a young woman.”
    culturalNote: 'People claim a hometown with it: *ami ḍhakar meye* means “I’m a Dhaka girl.” A woman may say so proudly at any age.'
    examples:
      - script: ও আমাদের মেয়ে, তুলি@name।
        english: This is our daughter, Tuli. (familiar)
      - script: মিতা কলকাতার মেয়ে।
        english: Mita is a Kolkata girl.
  - id: poribar
    script: পরিবার
    romanization: poribar
    english: family
    partOfSpeech: noun
    usageNote: “In my family” is *amar poribare*. To ask how the family is, people usually say *baṛir shôbai*, “everyone at home.”
    culturalNote: It often takes in grandparents, uncles, aunts and cousins. Some households still share one building and one kitchen across three generations.
    examples:
      - id: introduce_your_family_our_family_is_very_big
        script: আমাদের পরিবার খুব বড়।
        english: Our family is very big.
      - script: আপনার পরিবারে কে কে আছেন?
        english: Who is there in your family? (polite)
  - id: shobai
    script: সবাই
    romanization: shôbai
    english: everyone
    partOfSpeech: pronoun
    searchTerms: [everybody]
    forms:
      - { script: সবার, romanization: shôbar, english: everyone’s }
      - { script: সবাইকে, romanization: shôbaike, english: to everyone, grammar: objective }
    usageNote: 'Put it after a plural pronoun for “all of”: *amra shôbai*, “all of us.” “Everyone’s” is *shôbar*.'
    culturalNote: Asking *baṛir shôbai kêmon achhen?* is good manners even if you have never met the family. A simple *shôbai bhalo* is answer enough.
    examples:
      - id: introduce_your_family_how_is_everyone_at_home
        script: বাড়ির সবাই কেমন আছেন?
        english: How is everyone at home? (polite)
      - id: introduce_your_family_were_all_well
        script: আমরা সবাই ভালো আছি।
        english: We’re all well.
  - id: ini
    script: ইনি
    romanization: ini
    english: this person (polite)
    partOfSpeech: pronoun
    synonyms: [uni]
    forms:
      - { script: এঁর, romanization: ẽr, english: this person’s (polite) }
      - { script: এঁরা, romanization: ẽra, english: these people (polite) }
      - { script: এঁদের, romanization: ẽder, english: these people’s (polite) }
    usageNote: Use it to present someone standing beside you, and *uni* for someone farther off or absent. Both take polite verbs.
    culturalNote: Introductions usually lead with the relationship, such as “my mother” or “my teacher.” An elder’s name may never come up, since you won’t be calling them by it.
    examples:
      - id: introduce_your_family_this_is_my_father
        script: ইনি আমার বাবা।
        english: This is my father. (polite)
      - script: ইনি কে?
        english: Who is this? (polite)
exercises:
  - { type: matching, words: [shami, stri, chhele, meye] }
  - { type: listening, word: poribar, distractors: [bondhu, bari, desh] }
  - { type: flashcard, word: ini }
  - type: listening
    sentence: introduce_your_family_were_all_well
    words: [shobai]
    distractors:
      - script: ওরা সবাই ভালো আছে।
        english: They’re all well. (familiar)
      - script: আমরা সবাই এখানে থাকি।
        english: We all live here.
      - introduce_your_family_how_is_everyone_at_home
  - type: multipleChoice
    sentence: introduce_your_family_this_is_my_husband
    words: [ini, shami]
    optionLanguage: bengali
    distractors:
      - script: ইনি আমার স্ত্রী।
        english: This is my wife. (polite)
      - introduce_your_family_this_is_my_father
      - script: ও আমার ছেলে।
        english: He’s my son. (familiar)
  - type: fillBlank
    sentence: introduce_your_family_our_family_is_very_big
    words: [ami, poribar]
    gap: আমাদের
    distractors: [আমরা, তোমাদের, ওদের]
  - type: sentenceBuilding
    sentence: introduce_your_family_my_wifes_name_is_mita
    words: [stri]
    placedTileCount: 1
    spareTiles: [স্বামীর, স্ত্রী]
  - type: fillBlank
    sentence:
      script: আমরা কলকাতায় থাকি।
      english: We live in Kolkata.
    words: [thaka]
    gap: থাকি
    distractors: [থাকে, থাকেন, থাকো]
  - type: sentenceBuilding
    sentence: introduce_your_family_our_son_is_very_young
    words: [chhele]
    placedTileCount: 1
    spareTiles: [মেয়ে, বড়]
  - type: dialogue
    setting: A colleague brings her family to an office picnic in Kolkata
    turns:
      - speaker: colleague
        script: স্যাম, ইনি আমার স্বামী।
        english: Sam, this is my husband.
      - intent: Greet him and ask if the girl is their daughter
        word: meye
        script: নমস্কার! ও কি আপনাদের মেয়ে?
        english: Hello! Is she your daughter? (polite)
        distractors:
          - script: নমস্কার! ও কি আপনাদের ছেলে?
            english: Hello! Is he your son? (polite)
      - speaker: colleague
        script: হ্যাঁ, আমাদের ছোট মেয়ে। আপনার পরিবার কোথায়?
        english: Yes, our younger daughter. Where is your family?
      - intent: Say they all live in Canada
        word: shobai
        script: সবাই কানাডায় থাকে।
        english: They all live in Canada.
        distractors:
          - script: আমার বোন কানাডায় থাকে।
            english: My sister lives in Canada.
      - speaker: colleague
        script: তাহলে এখানে আমরাই আপনার পরিবার!
        english: Then we’re your family here!
