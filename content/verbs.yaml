# Verb forms that the regular rules do not produce. A form is its script, a space and its
# romanization. In a [list] of variants, conjugation tables lead with the first and add the second.
# Persons are ami, tumi, apni, she and tui. tini always takes the apni form.

# An entry gives only what is irregular:
#   prefix      the unchanging first part of a compound written as one word
#   stems       continuous    before the -ি and -িলাম of both continuous tenses
#               simplePast    before -লাম and the conditional -লে
#               habitualPast  before -তাম and the infinitive -তে
#               future        before -ব
#               perfect       a contracted stem before -ছি, beside the participle
#   participle  also the stem of both perfects
#   forms       single cells, by tense and person
irregular:
  - verb: যাওয়া jawa
    stems:
      simplePast: গে ge
      perfect: গে ge
    participle: গিয়ে giye
    forms:
      simplePast: { she: গেল gêlo }

  - verb: আসা asha
    stems:
      simplePast: [এ e, আস ash]
    forms:
      request: { tumi: [এসো esho, আসো asho] }

  - verb: দেওয়া dewa
    forms:
      present: { ami: [দিই dii, দেই dei], tumi: দাও dao, she: দেয় dêy }

  - verb: নেওয়া newa
    forms:
      present: { tumi: নাও nao, she: নেয় nêy }

  - verb: হওয়া hôwa
    forms:
      present: { tui: হোস hosh }
      request: { apni: হোন hon, she: হোক hok }
      futureRequest: { tumi: হোয়ো hoyo }
      simplePast: { she: হলো holo }
      habitualPast: { she: হতো hoto }

  - verb: চাওয়া chawa
    stems:
      continuous: [চাইছ chaichh, চাচ্ছ chacchh]
      simplePast: চাই chai
      habitualPast: চাই chai
      future: চাই chai

  - verb: গাওয়া gawa
    stems:
      continuous: [গাইছ gaichh, গাচ্ছ gacchh]
      simplePast: গাই gai
      habitualPast: গাই gai
      future: [গাই gai, গা ga]

  - verb: বেড়ানো beṛano
    participle: বেড়িয়ে beṛiye
    forms:
      futureRequest: { tumi: [বেড়িয়ো beṛiyo, বেড়িও beṛio] }

  - verb: ভালোবাসা bhalobasha
    prefix: ভালো bhalo

  # Regular, but only with ê: romanized with e, they would conjugate like লেখা, লিখি.
  - verb: দেখা dêkha
  - verb: দেখানো dêkhano
  - verb: খেলা khêla
  - verb: ফেলা fêla
  - verb: ঠেলা ṭhêla
  - verb: বেচা bêcha

# Verbs that have only the forms listed.
defective:
  - verb: আছে achhe
    presentNegative: নেই nei
    forms:
      present:
        ami: আছি achhi
        tumi: আছ achho
        apni: আছেন achhen
        she: আছে achhe
        tui: আছিস achhish
      simplePast:
        ami: ছিলাম chhilam
        tumi: ছিলে chhile
        apni: ছিলেন chhilen
        she: ছিল chhilo
        tui: ছিলি chhili

  - verb: নয় nôy
    isNegative: true
    forms:
      present:
        ami: নই noi
        tumi: নও nôo
        apni: নন nôn
        she: নয় nôy

  - verb: নেই nei
    isNegative: true
    forms:
      present: { ami: নেই nei, tumi: নেই nei, apni: নেই nei, she: নেই nei }

# Rare verb forms that are spelled like an everyday word. Sentences never read them as verbs.
omittedSpellings:
  - চালাক # clever
  - দিক # direction
  - পাক # cooking, twist
  - পাস # pass
  - বাজার # market
  - বেড়াল # cat
