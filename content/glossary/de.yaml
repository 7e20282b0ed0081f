chart-datum: Seekartennull. Die Bezugsebene für Kartentiefen und trockenfallende Höhen. In Admiralty-Karten liegt sie meist nahe am niedrigsten Gezeitenwasserstand.
drying-height: Trockenfallende Höhe. Die Höhe über Seekartennull einer Stelle, die mit der Tide überflutet wird und trockenfällt. In der Karte ist sie unterstrichen.
lowest-astronomical-tide: Niedrigster Gezeitenwasserstand. Der tiefste Stand, der bei mittlerem Wetter und beliebiger Stellung von Sonne und Mond vorausberechnet wird.
spring-tide: Springtide. Eine Tide mit großem Hub und starkem Strom, ein bis zwei Tage nach Neumond und Vollmond.
neap-tide: Nipptide. Eine Tide mit kleinem Hub und schwachem Strom, kurz nach dem ersten und dem letzten Mondviertel.
tidal-stream: Gezeitenstrom. Die waagerechte Wasserbewegung durch die Gezeiten. Angegeben werden die Richtung, in die er setzt, und seine Geschwindigkeit.
set: Stromrichtung. Die Richtung, in die eine Meeresströmung oder ein Gezeitenstrom setzt, in Grad rechtweisend.
leeway: Abdrift. Der Winkel zwischen der Vorausrichtung und dem Weg durchs Wasser, weil der Wind das Schiff seitlich versetzt.
dead-reckoning: Koppelort ohne Wind und Strom. Ein Ort, ermittelt aus gesteuertem Kurs und Distanz seit dem letzten beobachteten Ort, ohne Gezeitenstrom und Abdrift.
estimated-position: Gegisster Ort. Ein Koppelort, berichtigt um die Abdrift und die Wirkung von Gezeitenstrom oder Meeresströmung.
running-fix: Versegelungspeilung. Ein Ort aus zwei zeitversetzt genommenen Standlinien, wobei die erste entlang des Schiffswegs verschoben wird.
cocked-hat: Fehlerdreieck. Das kleine Dreieck, das entsteht, wenn sich drei Standlinien nicht in einem Punkt schneiden. Ein großes deutet auf einen Fehler hin.
transit: Deckpeilung. Zwei feste, in der Karte verzeichnete Objekte in Linie. Sie liefert eine genaue Standlinie und dient der Kompasskontrolle.
clearing-bearing: Gefahrenpeilung. Die geplante Grenzpeilung eines Kartenobjekts. Wer auf ihrer sicheren Seite bleibt, hält sich von der Gefahr frei.
variation: Missweisung. Der Winkel zwischen rechtweisend und missweisend Nord an einem Ort. Sie steht in der Karte und ändert sich langsam mit der Zeit.
deviation: Ablenkung. Der Winkel zwischen missweisend Nord und Magnetkompass-Nord, verursacht durch den Schiffsmagnetismus. Sie ändert sich mit dem anliegenden Kurs.
course-to-steer: Steuerkurs. Der Kurs, mit dem das Schiff unter Berücksichtigung von Gezeitenstrom, Strömung und Abdrift der geplanten Bahn folgt.
nautical-mile: Seemeile. Das Entfernungsmaß auf See, gleich 1852 Meter oder fast genau eine Breitenminute.
rhumb-line: Loxodrome. Eine Linie, die alle Meridiane unter demselben Winkel schneidet. In der Mercatorkarte ist sie eine Gerade.
great-circle: Großkreis. Ein Kreis auf der Erde, dessen Mittelpunkt der Erdmittelpunkt ist. Sein Bogen ist der kürzeste Weg zwischen zwei Orten.
passage-plan: Reiseplan. Der Plan einer Reise von Liegeplatz zu Liegeplatz, mit den vier Phasen Beurteilung, Planung, Durchführung und Überwachung.
under-keel-clearance: Kielfreiheit. Die Wassertiefe zwischen dem tiefsten Punkt des Schiffs und dem Meeresgrund.
air-draught: Höhe über Wasser. Die Höhe von der Wasserlinie bis zum höchsten Punkt des Schiffs. Sie entscheidet, ob es unter einer Brücke oder Leitung hindurchpasst.
parallel-indexing: Ein Radarverfahren zur Bahnkontrolle, bei dem das Echo eines festen Ziels auf einer Linie parallel zur geplanten Bahn gehalten wird.
notices-to-mariners: Nachrichten für Seefahrer. Wöchentliche amtliche Mitteilungen mit den Berichtigungen, die Seekarten und nautische Veröffentlichungen aktuell halten.
ecdis: Elektronisches Seekartendarstellungs- und Informationssystem. Eine zugelassene Anlage, die amtliche elektronische Seekarten mit der Schiffsposition zeigt und Papierkarten ersetzen kann.
enc: Elektronische Seekarte. Eine amtliche Vektorkarte für ECDIS, deren Objekte sich abfragen lassen und Alarme auslösen können.
safety-contour: Sicherheitstiefenlinie. Die im ECDIS gewählte Tiefenlinie, die sicheres von unsicherem Wasser trennt und Alarme auslöst.
gnss: Globales Satellitennavigationssystem. Jedes Satellitensystem, das weltweit eine Position liefert, etwa GPS oder Galileo.
arpa: Automatische Radarplotthilfe. Eine Radarfunktion, die Ziele verfolgt und deren Kurs, Fahrt und Punkt der größten Annäherung berechnet.
index-error: Indexfehler. Der Fehler eines Sextanten, dessen zwei Spiegel bei Nullstellung der Alhidade nicht parallel stehen. Er wird an jede Ablesung angebracht.
colregs: Kollisionsverhütungsregeln (KVR). Die Internationalen Regeln zur Verhütung von Zusammenstößen auf See. Sie regeln Ausweichen, Lichter, Signalkörper und Signale für alle Fahrzeuge.
power-driven-vessel: Maschinenfahrzeug. Jedes Fahrzeug, das mit Maschinenkraft angetrieben wird. Auch eine Segelyacht gilt als solches, sobald ihr Motor sie antreibt.
sailing-vessel: Segelfahrzeug. Ein Fahrzeug unter Segel, das eine etwa vorhandene Maschine nicht zum Antrieb benutzt.
underway: In Fahrt. Weder vor Anker noch an Land festgemacht noch auf Grund. Auch ein treibendes Fahrzeug ist in Fahrt.
making-way: Fahrt durchs Wasser machen. Sich durchs Wasser bewegen, statt gestoppt zu liegen. Ein Fahrzeug kann in Fahrt sein, ohne Fahrt durchs Wasser zu machen.
not-under-command: Manövrierunfähig. Wegen außergewöhnlicher Umstände wie Maschinen- oder Ruderausfall nicht in der Lage, regelgerecht zu manövrieren und daher auszuweichen.
restricted-in-her-ability-to-manoeuvre: Manövrierbehindert. Nicht in der Lage auszuweichen, weil die Art des Einsatzes, etwa Baggern oder Kabellegen, das Manövrieren einschränkt.
constrained-by-her-draught: Tiefgangbehindert. So heißt ein Maschinenfahrzeug, das wegen seines Tiefgangs im Verhältnis zu Tiefe und Breite des befahrbaren Gewässers kaum vom Kurs abweichen kann.
engaged-in-fishing: Fischend. Mit Netzen, Leinen, Schleppnetzen oder anderen Fanggeräten fischen, die die Manövrierfähigkeit einschränken. Schleppangeln zählen nicht dazu.
give-way-vessel: Ausweichpflichtiger. Das Fahrzeug, das einem anderen ausweichen und dazu frühzeitig und durchgreifend handeln muss.
stand-on-vessel: Kurshalter. Das Fahrzeug, das zunächst Kurs und Geschwindigkeit beibehält, während das andere ausweicht. Es darf und muss schließlich selbst handeln.
risk-of-collision: Möglichkeit der Gefahr eines Zusammenstoßes. Sie besteht, wenn sich die Kompasspeilung eines sich nähernden Fahrzeugs kaum ändert, und in jedem Zweifelsfall.
close-quarters-situation: Nahbereichslage. Eine so dichte Annäherung, dass wenig Raum oder Zeit bleibt, einen Zusammenstoß zu vermeiden. Die Regeln nennen dafür keinen festen Abstand.
safe-speed: Sichere Geschwindigkeit. Eine Geschwindigkeit, bei der ein Fahrzeug einen Zusammenstoß wirksam vermeiden und auf einer den Umständen angemessenen Strecke stoppen kann.
look-out: Ausguck. Das ständige Beobachten durch Sehen, Hören und alle verfügbaren Mittel, um die Lage und die Gefahr eines Zusammenstoßes zu beurteilen.
restricted-visibility: Verminderte Sicht. Jeder Zustand, in dem Nebel, dickes Wetter, Schneefall, heftige Regengüsse, Sandstürme oder Ähnliches die Sicht einschränken.
in-sight-of-one-another: Einander in Sicht. Zwei Fahrzeuge, von denen eines vom anderen aus mit dem Auge zu sehen ist. Ortung mit Radar oder AIS zählt nicht.
overtaking: Überholen. Sich einem Fahrzeug aus mehr als 22,5 Grad achterlicher als querab nähern, wo nachts nur sein Hecklicht zu sehen ist.
head-on-situation: Entgegengesetzte Kurse. Zwei Maschinenfahrzeuge nähern sich mit Kollisionsgefahr auf entgegengesetzten oder fast entgegengesetzten Kursen. Beide müssen den Kurs nach Steuerbord ändern.
crossing-situation: Kreuzende Kurse. Die Kurse zweier Maschinenfahrzeuge kreuzen sich mit Kollisionsgefahr. Wer das andere an seiner Steuerbordseite hat, weicht aus.
traffic-separation-scheme: Verkehrstrennungsgebiet. Eine Wegeführung, die gegenläufige Verkehrsströme trennt, indem jeder seinen eigenen Einbahnweg erhält.
inshore-traffic-zone: Küstenverkehrszone. Das Gebiet zwischen einem Verkehrstrennungsgebiet und der Küste, das der Durchgangsverkehr normalerweise nicht benutzen soll.
not-impede: Nicht behindern. So früh handeln, dass dem anderen Fahrzeug genug Raum zur sicheren Durchfahrt bleibt, möglichst bevor Kollisionsgefahr entsteht.
closest-point-of-approach: Punkt der größten Annäherung. Der kleinste Abstand, den zwei Fahrzeuge haben werden, wenn beide Kurs und Geschwindigkeit beibehalten.
aspect: Lagewinkel. Wie ein anderes Fahrzeug zu dir liegt, also die Seitenpeilung deines Fahrzeugs von seinem Bug aus.
abaft-the-beam: Achterlicher als querab. In einer Richtung hinter der Linie, die rechtwinklig zur Längsachse des Schiffs verläuft.
masthead-light: Topplicht. Ein weißes Licht über der Längsachse, das über 225 Grad scheint, von recht voraus bis 22,5 Grad achterlicher als querab nach jeder Seite.
sidelight: Seitenlicht. Ein grünes Licht an Steuerbord oder ein rotes an Backbord, das über 112,5 Grad von recht voraus bis achterlicher als querab scheint.
sternlight: Hecklicht. Ein weißes Licht am Heck, das über 135 Grad scheint, also 67,5 Grad von recht achteraus nach jeder Seite.
towing-light: Schlepplicht. Ein gelbes Licht mit dem Sektor des Hecklichts, das ein Fahrzeug über diesem führt, wenn es achteraus schleppt.
all-round-light: Rundumlicht. Ein Licht, das ohne Unterbrechung über die vollen 360 Grad des Horizonts scheint.
anchor-light: Ankerlicht. Ein weißes Rundumlicht eines Fahrzeugs vor Anker. Ab 50 Meter Länge werden zwei geführt, das vordere höher.
day-shape: Signalkörper. Ein schwarzer Ball, Kegel, Zylinder oder Rhombus, mit dem ein Fahrzeug am Tag anzeigt, was es tut.
short-blast: Kurzer Ton. Ein Pfeifenton von etwa einer Sekunde Dauer, verwendet in Manöver-, Warn- und Nebelsignalen.
prolonged-blast: Langer Ton. Ein Pfeifenton von vier bis sechs Sekunden Dauer, verwendet bei Nebel, an unübersichtlichen Krümmungen und in Überholsignalen.
fog-signal: Nebelsignal. Das Schallsignal, das ein Fahrzeug in oder nahe einem Gebiet verminderter Sicht in festen Abständen gibt, um seine Anwesenheit und Tätigkeit anzuzeigen.
length-of-tow: Länge des Schleppzugs. Der Abstand vom Heck des schleppenden Fahrzeugs bis zum Ende des Anhangs. Bei mehr als 200 Metern ändern sich Lichter und Signalkörper.
composite-unit: Zusammengesetzte Einheit. Ein schiebendes und ein geschobenes Fahrzeug, so starr verbunden, dass sie als ein Maschinenfahrzeug gelten.
trawling: Trawlen. Fischen, indem ein Netz oder anderes Fanggerät durchs Wasser geschleppt wird. Ein Trawler führt ein grünes Rundumlicht über einem weißen.
iala: Die internationale Organisation für Schifffahrtszeichen. Ihr Betonnungssystem teilt die Welt in Region A und Region B.
lateral-mark: Lateralzeichen. Ein rotes oder grünes Zeichen an einer Fahrwasserseite. Einlaufend liegt Rot in Region A an Backbord, in Region B an Steuerbord.
cardinal-mark: Kardinalzeichen. Ein schwarz-gelbes Zeichen, benannt nach Nord, Ost, Süd oder West. Das sichere Wasser liegt auf der genannten Seite.
isolated-danger-mark: Einzelgefahrzeichen. Ein schwarzes Zeichen mit roten Bändern und zwei schwarzen Bällen auf einer kleinen Gefahrenstelle, die ringsum passierbar ist.
safe-water-mark: Mittefahrwasserzeichen. Ein rot-weiß senkrecht gestreiftes Zeichen mit ringsum schiffbarem Wasser, oft am Anfang eines Fahrwassers.
special-mark: Sonderzeichen. Ein gelbes Zeichen für ein besonderes Gebiet oder Objekt, etwa ein Kabel, eine Fischfarm oder eine Wasserskizone.
preferred-channel-mark: Abzweigungszeichen. Ein Lateralzeichen mit einem Band der anderen Farbe, das an einer Gabelung das Hauptfahrwasser anzeigt.
emergency-wreck-buoy: Notfall-Wracktonne. Eine blau-gelb senkrecht gestreifte Tonne mit blau-gelbem Wechselfeuer, die für kurze Zeit an einem neuen Wrack ausgelegt wird.
direction-of-buoyage: Betonnungsrichtung. Die Richtung, die Backbord- und Steuerbordseite eines Fahrwassers festlegt, normalerweise die eines von See kommenden Schiffs.
topmark: Toppzeichen. Ein Körper auf einer Tonne oder Bake, etwa Kegel, Zylinder oder Ball, an dem das Zeichen am Tag zu erkennen ist.
occulting: Unterbrochenes Feuer. Ein Feuer, das in regelmäßigen Abständen erlischt und länger hell als dunkel ist.
isophase: Gleichtaktfeuer. Ein Feuer, das gleich lange hell und dunkel ist. In der Karte steht dafür Iso.
sector-light: Sektorenfeuer. Ein Feuer, das in verschiedenen Sektoren verschiedene Farben zeigt, um ein sicheres Fahrwasser und die Gefahren daneben zu bezeichnen.
leading-lights: Richtfeuer. Zwei Feuer, das hintere höher, die in Deckung stehen, wenn das Schiff auf der sicheren Bahn ist.
nominal-range: Nenntragweite. Die Entfernung, aus der ein Feuer bei einer meteorologischen Sichtweite von 10 Seemeilen zu sehen ist. Sie wird in Seekarten angegeben.
dipping-distance: Feuer in der Kimm. Die Entfernung, in der ein Feuer gerade am Horizont auftaucht oder verschwindet. Sie hängt von Feuerhöhe und Augeshöhe ab.
racon: Radarantwortbake. Sie antwortet auf den Radarimpuls eines Schiffs und erscheint auf dem Schirm als Morsebuchstabe hinter ihrer Position.
officer-of-the-watch: Wachoffizier. Der nautische Offizier, der die Brückenwache leitet, den Kapitän vertritt und währenddessen für die sichere Schiffsführung verantwortlich ist.
standing-orders: Ständige Wachorder. Die dauerhaften schriftlichen Anweisungen des Kapitäns zum Wachdienst, die jeder Wachoffizier liest und unterschreibt.
night-orders: Nachtorder. Die schriftlichen Anweisungen des Kapitäns für eine bestimmte Nacht oder Zeitspanne, ergänzend zur ständigen Wachorder.
the-con: Fahrkommando. Die Kontrolle über Kurs und Fahrt des Schiffs. Es liegt immer bei einer Person und wird mit klaren Worten übergeben.
bridge-resource-management: Alle Menschen, Geräte und Informationen auf der Brücke so nutzen, dass der Fehler eines Einzelnen auffällt, bevor er Schaden anrichtet.
situational-awareness: Situationsbewusstsein. Wissen, was rund um das Schiff geschieht, verstehen, was es bedeutet, und voraussehen, was als Nächstes kommt.
closed-loop-communication: Geschlossene Kommunikationsschleife. Eine Anweisung geben, wiederholen lassen und bestätigen, damit beide wissen, dass sie verstanden wurde.
error-chain: Fehlerkette. Eine Folge kleiner Fehler oder Ausfälle, die zusammen zu einem Unfall führen. Schon ein durchbrochenes Glied kann ihn verhindern.
authority-gradient: Autoritätsgefälle. Der Machtunterschied zwischen ranghöheren und rangniederen Teammitgliedern. Ist er zu groß, melden sich Rangniedere nicht zu Wort.
bnwas: Brückenwachalarmsystem. Eine Anlage, die andere an Bord alarmiert, wenn der Wachhabende nicht mehr reagiert.
ais: Automatisches Identifikationssystem. Ein VHF-Gerät, das Kennung, Position, Kurs und Fahrt selbsttätig mit anderen Schiffen und Landstationen austauscht.
vessel-traffic-service: Schiffsverkehrsdienst. Ein Dienst an Land, der Schiffe in einem Hafen oder viel befahrenen Gebiet überwacht und ihnen Informationen, Hinweise oder Anweisungen gibt.
pilot-card: Lotsenkarte. Eine Übersicht über Abmessungen, Tiefgang, Maschinen und Manövriereigenschaften, die der Lotse beim Anbordkommen erhält.
non-follow-up: Zeitsteuerung. Eine Steuerart, bei der das Ruder läuft, solange ein Hebel gehalten wird, und beim Loslassen stehen bleibt.
echo-sounder: Echolot. Ein Gerät, das die Wassertiefe aus der Laufzeit eines Schallimpulses zum Grund und zurück misst.
anchor-watch: Ankerwache. Die Wache vor Anker, die Position, Wetter, den Verkehr in der Nähe sowie die eigenen Lichter und Signalkörper überwacht.
isobar: Isobare. Eine Linie in der Wetterkarte, die Orte gleichen Luftdrucks verbindet. Je enger die Isobaren, desto stärker der Wind.
depression: Tief. Ein Gebiet niedrigen Luftdrucks, das meist Wolken, Regen und starken Wind bringt. Auf der Nordhalbkugel umströmt der Wind es gegen den Uhrzeigersinn.
anticyclone: Hoch. Ein Gebiet hohen Luftdrucks, meist mit beständigem Wetter. Auf der Nordhalbkugel umströmt der Wind es im Uhrzeigersinn.
warm-front: Warmfront. Die Grenze, an der Warmluft vordringt und auf kältere Luft aufgleitet. Sie bringt absinkende Wolken, Dauerregen und schlechtere Sicht.
cold-front: Kaltfront. Die Grenze, an der sich Kaltluft unter wärmere Luft schiebt. Sie bringt Starkregen und Böen, danach Aufklaren mit Schauern.
occluded-front: Okklusion. Die Front, die entsteht, wenn eine Kaltfront eine Warmfront einholt und die Warmluft vom Boden abhebt.
veering: Rechtdrehen. Eine Änderung der Windrichtung im Uhrzeigersinn, etwa von Südwest auf Nordwest.
backing: Rückdrehen. Eine Änderung der Windrichtung gegen den Uhrzeigersinn, etwa von West auf Südwest.
buys-ballots-law: Barisches Windgesetz. Mit dem Rücken zum Wind liegt der tiefe Druck auf der Nordhalbkugel links, auf der Südhalbkugel rechts.
dew-point: Taupunkt. Die Temperatur, auf die Luft abkühlen muss, um gesättigt zu sein, sodass sich Nebel, Wolken oder Tau bilden.
advection-fog: Advektionsnebel. Nebel, der entsteht, wenn feuchtwarme Luft über kältere See zieht. Er kann tagelang anhalten, selbst bei frischem Wind.
radiation-fog: Strahlungsnebel. Nebel, der in klaren, windstillen Nächten über auskühlendem Land entsteht. Er kann auf Flüsse und Küstengewässer ziehen.
katabatic-wind: Katabatischer Wind. Ein Fallwind aus kalter, dichter Luft, der oft nachts hangabwärts strömt und einen Ankerplatz plötzlich treffen kann.
sea-breeze: Seewind. Ein Wind, der tagsüber von See zum Land weht, weil sich das Land schneller erwärmt als das Wasser.
squall: Bö. Eine plötzliche, starke Windzunahme von mindestens einer Minute Dauer, oft mit Starkregen und Richtungswechsel.
beaufort-scale: Beaufortskala. Eine Skala der Windstärke von 0, Windstille, bis 12, Orkan. Die Stärke lässt sich am Aussehen der See schätzen.
apparent-wind: Scheinbarer Wind. Der Wind, der auf einem fahrenden Schiff zu spüren ist, zusammengesetzt aus wahrem Wind und Fahrtwind.
fetch: Windwirklänge. Die Strecke offenen Wassers, über die der Wind geweht hat. Je länger sie ist, desto höher werden die Wellen.
swell: Dünung. Lange, regelmäßige Wellen, erzeugt von Wind, der anderswo oder früher geweht hat.
tropical-revolving-storm: Tropischer Wirbelsturm. Ein kräftiges Tiefdrucksystem, das über warmen tropischen Meeren entsteht. Die stärksten heißen Hurrikane, Taifune oder Zyklone.
dangerous-semicircle: Gefährlicher Halbkreis. Die Hälfte eines tropischen Wirbelsturms, in der der Wind am stärksten ist und ein Schiff zur Zugbahn drückt. Auf der Nordhalbkugel ist es die rechte.
synoptic-chart: Synoptische Wetterkarte. Eine Karte, die Isobaren, Druckgebilde und Fronten eines großen Gebiets zu einem Zeitpunkt zeigt.
displacement: Verdrängung. Das Gesamtgewicht eines Schiffs mit allem an Bord. Es ist gleich dem Gewicht des verdrängten Wassers.
deadweight: Tragfähigkeit. Das Gewicht, das ein Schiff trägt, etwa Kraftstoff, Wasser, Vorräte und Personen, also Verdrängung minus Leerschiffsgewicht.
lightship: Leerschiffsgewicht. Das Gewicht des fertigen, leeren Schiffs ohne Kraftstoff, Wasser, Vorräte, Besatzung und Gäste.
draught: Tiefgang. Der senkrechte Abstand von der Wasserlinie bis zum tiefsten Punkt des Kiels.
freeboard: Freibord. Der senkrechte Abstand von der Wasserlinie bis zur Kante des wasserdichten Hauptdecks, mittschiffs gemessen.
reserve-buoyancy: Reserveauftrieb. Das Volumen der wasserdichten Räume über der Wasserlinie. Es hält das Schiff schwimmfähig, wenn Gewicht oder Wasser hinzukommt.
trim: Trimm. Der Unterschied zwischen vorderem und achterem Tiefgang. Ein Schiff, das achtern tiefer liegt, ist hecklastig.
centre-of-gravity: Gewichtsschwerpunkt. Der Punkt G, in dem das gesamte Gewicht des Schiffs senkrecht nach unten wirkt.
centre-of-buoyancy: Formschwerpunkt. Der Mittelpunkt B des eingetauchten Rumpfvolumens, in dem der Auftrieb senkrecht nach oben wirkt.
metacentre: Metazentrum. Der Punkt M, in dem die Wirkungslinie des Auftriebs bei kleinem Krängungswinkel die Mittschiffslinie schneidet.
metacentric-height: Metazentrische Höhe. Der Abstand GM vom Gewichtsschwerpunkt hinauf zum Metazentrum. Er ist das Maß der Stabilität bei kleinen Krängungswinkeln.
righting-lever: Aufrichtender Hebelarm. Der waagerechte Abstand GZ zwischen den Wirkungslinien von Gewicht und Auftrieb beim gekrängten Schiff. Er richtet es wieder auf.
free-surface-effect: Einfluss freier Oberflächen. Der Stabilitätsverlust durch Flüssigkeit, die beim Krängen in einem teilgefüllten Tank oder Raum übergeht.
heel: Krängung. Eine seitliche Neigung durch eine äußere Kraft wie Wind, Seegang oder eine enge Drehung.
list: Schlagseite. Eine bleibende Neigung zu einer Seite, weil Gewicht an Bord außerhalb der Mittschiffslinie liegt.
angle-of-loll: Der Winkel, bei dem ein Schiff mit negativer Anfangsstabilität zur Ruhe kommt. Es kann auf denselben Winkel zur anderen Seite überfallen.
stiff-vessel: Steifes Schiff. Ein Schiff mit großer metazentrischer Höhe, das sich schnell aufrichtet und kurz und ruckartig rollt.
tender-vessel: Rankes Schiff. Ein Schiff mit kleiner metazentrischer Höhe, das leicht krängt und lang und träge rollt.
angle-of-vanishing-stability: Kenterwinkel. Der Krängungswinkel, bei dem der aufrichtende Hebelarm null wird. Jenseits davon kentert das Schiff.
downflooding: Einströmen. Wasser dringt durch eine nicht wetterdicht verschließbare Öffnung in den Rumpf, wenn das Schiff so weit krängt, dass sie eintaucht.
watertight: Wasserdicht. Lässt in keiner Richtung Wasser durch, auch nicht unter dem Druck einer gefluteten Abteilung.
weathertight: Wetterdicht. Hält Regen, Gischt und Wellen bei jedem Seegang ab, ist aber nicht dafür gebaut, unter Wasser zu bleiben.
broaching: Querschlagen. Beim Ablaufen vor schwerer achterlicher See plötzlich und unkontrolliert quer zu den Wellen gedreht werden.
length-overall: Länge über alles. Die größte Länge des Schiffs vom vordersten bis zum achtersten Punkt.
gross-tonnage: Bruttoraumzahl (BRZ). Ein Maß für den gesamten umschlossenen Raum eines Schiffs, nicht für sein Gewicht. Sie bestimmt, welche Vorschriften gelten.
load-line: Lademarke. Die Marke an der Bordwand, die den größten Tiefgang anzeigt, bis zu dem das Schiff beladen werden darf.
bulkhead: Schott. Eine senkrechte Wand im Schiff. Sie teilt es in Abteilungen, erhöht die Festigkeit und kann Wasser oder Feuer aufhalten.
collision-bulkhead: Kollisionsschott. Das starke wasserdichte Schott, das dem Bug am nächsten liegt und bei einem Bugschaden den Wassereinbruch begrenzt.
sheer: Deckssprung. Der Anstieg des Decks von mittschiffs zu Bug und Heck.
camber: Balkenbucht. Die Wölbung des Decks von der Mittschiffslinie hinab zu beiden Seiten, durch die Wasser abläuft.
hogging: Aufbuchten. Eine Biegung des Rumpfs, bei der sich die Mitte hebt und die Enden senken, etwa mit einem Wellenberg mittschiffs.
sagging: Durchhängen. Eine Biegung des Rumpfs, bei der sich die Mitte senkt und die Enden heben, etwa mit einem Wellental mittschiffs.
racking: Querverformung. Das seitliche Verziehen des Rumpfquerschnitts durch Rollen. Schotten und Kniebleche zwischen Spanten und Decksbalken wirken ihm entgegen.
panting: Das Ein- und Ausbeulen der Außenhaut im Bugbereich durch den wechselnden Wasserdruck beim Stampfen.
pounding: Slamming. Das harte Aufschlagen des vorderen Schiffsbodens auf die See beim Stampfen.
bilge: Der tiefste Teil im Inneren des Rumpfs, in dem sich Leckwasser und Öl sammeln.
seacock: Seeventil. Ein Ventil an der Stelle, wo ein Rohr durch den Rumpf führt, um das Seewasser absperren zu können.
freeing-port: Wasserpforte. Eine Öffnung im Schanzkleid, durch die übergekommenes Wasser schnell von Deck abläuft.
galvanic-corrosion: Galvanische Korrosion. Der Abtrag des unedleren von zwei verschiedenen Metallen, die in Seewasser elektrisch verbunden sind.
sacrificial-anode: Opferanode. Ein Block aus Zink, Aluminium oder Magnesium, der anstelle von Rumpf, Wellen und Propellern korrodiert.
safe-working-load: Zulässige Arbeitslast. Die größte Last, für die ein Hebezeug im normalen Betrieb zugelassen ist.
pivot-point: Drehpunkt. Der Punkt, um den sich ein Schiff zu drehen scheint. Bei Vorausfahrt liegt er vorn, bei Achterausfahrt achtern.
transverse-thrust: Radeffekt. Der seitliche Schub eines drehenden Propellers. Im Rückwärtsgang versetzt ein rechtsgängiger Festpropeller das Heck nach Backbord.
turning-circle: Drehkreis. Die Bahn, der ein Schiff folgt, wenn das Ruder gelegt und so gehalten wird.
steerage-way: Steuerfahrt. Genug Fahrt durchs Wasser, damit sich das Schiff mit dem Ruder steuern lässt.
windage: Windangriffsfläche. Die Fläche eines Schiffs über Wasser, auf die der Wind drücken kann.
squat: Das Absinken und Vertrimmen eines fahrenden Schiffs in flachem Wasser. Es wächst etwa mit dem Quadrat der Geschwindigkeit.
bank-effect: Böschungseffekt. Nahe einer Böschung wird der Bug eines fahrenden Schiffs abgedrängt und das Heck angesaugt.
interaction: Hydrodynamische Wechselwirkung. Druck und Sog zwischen dicht passierenden Schiffen, verursacht durch den Wasserdruck um ihre Rümpfe.
scope: Die Länge der gesteckten Ankerkette im Verhältnis zur Wassertiefe.
shackle-of-cable: Kettenlänge. Ein genormtes Stück Ankerkette von 15 Faden, also etwa 27,5 Metern.
catenary: Kettenlinie. Der Durchhang einer Ankerkette oder Schleppleine. Er dämpft Stöße und hält den Zug am Anker waagerecht.
windlass: Ankerwinde. Die kraftbetriebene Winde auf dem Vordeck, die Anker und Kette fiert und hievt.
brought-up: Eingetörnt. Das Schiff liegt vor seinem Anker und dieser hält, nachdem die Kette steif gekommen ist und wieder Lose bekommen hat.
dragging-anchor: Vor Anker treiben. Die Position verlieren, weil der Anker über den Grund schliert, statt zu halten.
swinging-circle: Schwojkreis. Die Fläche, die ein Ankerlieger überstreichen kann. Ihr Radius ist die gesteckte Kette plus die Schiffslänge.
spring-line: Spring. Eine längs der Bordwand geführte Festmacherleine, die verhindert, dass sich das Schiff am Liegeplatz voraus oder achteraus bewegt.
mediterranean-moor: Römisch-katholisch anlegen. Mit dem Heck zum Kai festmachen, wobei Anker oder eine Muringleine den Bug halten.
snap-back: Leinenrückschlag. Das heftige Zurückschnellen einer unter Last brechenden Leine. Es kann jeden töten, der in ihrer Bahn steht.
bight: Bucht. Eine Schlaufe oder ein loser Bogen in einer Leine. Stell dich nie hinein, denn sie kann sich ohne Vorwarnung zuziehen.
pilot-ladder: Lotsenleiter. Eine Strickleiter mit festen Stufen und Spreizlatten, nach internationalen Normen gebaut und ausgebracht, damit ein Lotse sicher an Bord kommt.
tender: Beiboot. Ein kleines Boot, das eine Yacht mitführt oder schleppt, für den Transport von Personen und Vorräten und für Wassersport.
kill-cord: Notstoppleine. Eine Leine zwischen Fahrer und Schalter, die den Motor stoppt, wenn der Fahrer vom Steuerstand geschleudert wird.
personal-watercraft: Wassermotorrad. Ein kleines Fahrzeug mit Wasserstrahlantrieb, auf dem man sitzt oder steht, statt darin.
rib: Festrumpfschlauchboot. Ein schnelles offenes Boot mit festem Rumpf und aufblasbaren Schläuchen an den Seiten.
davit: Ein Kran oder Ausleger, der ein Boot oder Rettungsfloß zum Aussetzen und Einholen über die Bordwand schwenkt.
painter: Fangleine. Die Leine am Bug eines Boots oder an einem Rettungsfloß, mit der es festgemacht oder geschleppt wird.
lee: Die geschützte, dem Wind abgewandte Seite eines Schiffs oder des Landes. Eine Yacht macht Lee, um ein längsseits liegendes Boot zu schützen.
towing-bridle: Schlepp-Hahnepot. Eine Leine mit zwei Schenkeln, die die Schlepplast auf zwei feste Punkte verteilt und den Anhang gerade laufen lässt.
passerelle: Die Gangway einer Yacht, die meist vom Heck zum Kai ausgefahren wird, wenn sie mit dem Heck zum Kai liegt.
passenger: Fahrgast. Jede Person an Bord außer dem Kapitän, den für den Schiffsbetrieb Beschäftigten und Kindern unter einem Jahr.
decompression-illness: Dekompressionserkrankung. Eine Schädigung durch Gasblasen, die sich beim oder nach dem Auftauchen im Körper bilden. Sie erfordert Sauerstoff und dringend ärztlichen Rat.
thermal-runaway: Thermisches Durchgehen. Die unkontrollierte Selbsterhitzung eines Lithium-Ionen-Akkus, die giftiges, brennbares Gas freisetzt und zu Brand oder Explosion führen kann.
solas: Das Internationale Übereinkommen zum Schutz des menschlichen Lebens auf See. Es setzt Mindeststandards für Bau, Ausrüstung und Betrieb von Schiffen.
yacht-code: Der Sicherheitsstandard der Red Ensign Group für große gewerbliche Yachten, anerkannt als gleichwertig mit den für Handelsschiffe verfassten Übereinkommen.
life-saving-appliances: Rettungsmittel. Die Ausrüstung, die Leben rettet, wenn Menschen ins Wasser geraten oder das Schiff verlassen, etwa Rettungswesten, Rettungsringe und Rettungsflöße.
muster-list: Sicherheitsrolle. Der Aushang, der die Alarmsignale nennt und jedem Besatzungsmitglied sagt, wohin es im Notfall geht und was es tut.
muster-station: Sammelplatz. Der Ort, an dem sich Besatzung und Gäste bei Alarm sammeln und gezählt werden.
general-emergency-alarm: Generalalarm. Sieben oder mehr kurze Töne und ein langer Ton mit Pfeife und Alarmglocken, die alle zum Sammelplatz rufen.
liferaft: Rettungsfloß. Ein aufblasbares Überlebensfahrzeug mit Dach und Notausrüstung, das Menschen nach dem Verlassen des Schiffs aus dem Wasser hält.
hydrostatic-release-unit: Wasserdruckauslöser. Er gibt ein Rettungsfloß oder eine Funkbake durch Wasserdruck selbsttätig frei, bevor das sinkende Schiff sie tiefer als vier Meter zieht.
weak-link: Sollbruchstelle. Das Teil, das die Fangleine eines Rettungsfloßes hält, bis es aufgeblasen ist, und dann bricht, damit das sinkende Schiff es nicht hinabzieht.
immersion-suit: Eintauchanzug. Ein wasserdichter Anzug, der den ganzen Körper bis auf das Gesicht bedeckt und den Wärmeverlust in kaltem Wasser verlangsamt.
rescue-boat: Bereitschaftsboot. Ein zum schnellen Aussetzen bereitgehaltenes Boot, das Menschen aus dem Wasser rettet und Rettungsflöße zusammenführt.
cold-shock: Kälteschock. Das Luftschnappen, die schnelle Atmung und die Herzbelastung in den ersten Minuten nach dem Eintauchen in kaltes Wasser.
hypothermia: Unterkühlung. Ein gefährlicher Abfall der Körperkerntemperatur unter 35 °C, der zu Verwirrtheit führt und tödlich enden kann.
risk-assessment: Gefährdungsbeurteilung. Die sorgfältige Prüfung, was bei einer Arbeit Schaden anrichten könnte, wie wahrscheinlich und schwer er wäre und was dagegen hilft.
permit-to-work: Arbeitserlaubnis. Ein unterschriebenes, befristetes Dokument, das vor einer gefährlichen Arbeit bestätigt, dass die Schutzmaßnahmen getroffen sind.
toolbox-talk: Kurzunterweisung. Eine kurze Besprechung direkt vor einer Arbeit, damit alle Beteiligten die Aufgabe, ihre Gefahren und die eigene Rolle kennen.
enclosed-space: Geschlossener Raum. Ein Raum mit wenigen Öffnungen und schlechter Lüftung, der nicht für ständige Arbeit gedacht ist. Seine Atmosphäre kann tödlich sein.
coswp: Der Code of Safe Working Practices for Merchant Seafarers, der amtliche britische Leitfaden für Arbeits- und Gesundheitsschutz an Bord.
fire-tetrahedron: Verbrennungstetraeder. Die vier Voraussetzungen eines Feuers sind Brennstoff, Wärme, Sauerstoff und eine chemische Kettenreaktion. Fehlt eine, erlischt es.
flashpoint: Flammpunkt. Die niedrigste Temperatur, bei der eine Flüssigkeit genug Dampf abgibt, um sich an einer Flamme kurz zu entzünden.
boundary-cooling: Kühlen der Begrenzungsflächen. Decks und Schotten rund um einen Brand von außen mit Wasser besprühen, damit die Hitze nicht auf Nachbarräume übergreift.
fire-damper: Brandklappe. Eine Klappe im Lüftungskanal, die schließt, um die Luftzufuhr zu sperren und die Ausbreitung von Rauch und Flammen zu stoppen.
fire-main: Feuerlöschleitung. Das Rohrsystem, das Seewasser unter Druck von den Feuerlöschpumpen zu den Hydranten im ganzen Schiff führt.
fire-control-plan: Brandschutzplan. Eine Zeichnung jedes Decks mit Brandabschnitten, Meldeanlagen, Löscheinrichtungen, Lüftungssteuerung und Fluchtwegen.
breathing-apparatus: Pressluftatmer. Maske und Druckluftflasche, mit denen eine ausgebildete Person in Rauch oder gefährlicher Atmosphäre arbeiten kann.
eebd: Fluchtretter. Eine Haube mit Luft für mindestens zehn Minuten, nur zur Flucht und nie zur Brandbekämpfung oder zum Betreten von Räumen.
international-shore-connection: Internationaler Landanschluss. Ein Normflansch, über den von Land oder von einem anderen Schiff Wasser in die Feuerlöschleitung gepumpt werden kann.
quick-closing-valve: Schnellschlussventil. Ein Ventil am Kraftstofftank, das sich von außerhalb des Raums schließen lässt, um im Brandfall den Kraftstoff abzusperren.
williamson-turn: Williamson-Turn. Ein Mann-über-Bord-Manöver mit Hartruder und, nach 60 Grad Kursänderung, hartem Gegenruder, um auf der alten Kurslinie zurückzulaufen.
scharnow-turn: Scharnow-Turn. Ein Manöver zurück auf die Kurslinie, wenn eine Person schon länger vermisst wird, mit Hartruder und, nach 240 Grad Kursänderung, hartem Gegenruder.
blackout: Der vollständige Ausfall der Hauptstromversorgung, der auch Antrieb, Ruderanlage und Navigationsgeräte lahmlegen kann.
salvage: Bergung. Freiwillige Hilfe, die ein Schiff oder Sachwerte aus Gefahr auf See rettet und für die der Helfer einen Bergelohn verlangen kann.
marpol: Das Internationale Übereinkommen zur Verhütung der Meeresverschmutzung durch Schiffe. Seine sechs Anlagen regeln Öl, schädliche Flüssigkeiten, verpackte Schadstoffe, Abwasser, Müll und Luft.
special-area: Sondergebiet. Ein Seegebiet, in dem MARPOL wegen seiner Ökologie, seiner Gewässer oder seines Verkehrs strengere Einleitgrenzen setzt.
emission-control-area: Emissionsüberwachungsgebiet. Ein Seegebiet mit strengeren Grenzwerten für Schwefel, Partikel oder Stickoxide im Schiffsabgas.
nearest-land: Nächstgelegenes Land. Die Basislinie, von der aus das Küstenmeer eines Staats gemessen wird. Die Einleitabstände nach MARPOL zählen ab ihr, nicht immer ab dem Ufer.
oil-record-book: Öltagebuch. Der amtliche Nachweis über den Umgang mit Öl an Bord, etwa Bunkern, Ölschlammentsorgung und Einleiten von Bilgenwasser.
oily-water-separator: Bilgenwasserentöler. Eine Anlage, die Öl aus dem Bilgenwasser abscheidet, sodass eingeleitetes Wasser höchstens 15 ppm enthält.
sopep: Bordeigener Notfallplan für Ölverschmutzungen. Der genehmigte Plan, nach dem die Besatzung einen Ölaustritt eindämmt und meldet.
bunkering: Bunkern. Die Übernahme von Kraftstoff oder Schmieröl nach einer Checkliste, die vor Ölaustritt und Brand schützt.
garbage-record-book: Mülltagebuch. Der amtliche Nachweis über jedes Einbringen, Abgeben an Land, Verbrennen und jeden unfallbedingten Verlust von Schiffsmüll.
sewage: Schiffsabwasser (Schwarzwasser). Abwasser aus Toiletten, Urinalen und Sanitätsräumen sowie alles damit vermischte Wasser. MARPOL Anlage IV regelt das Einleiten.
grey-water: Grauwasser. Abwasser aus Duschen, Waschbecken, Wäschereien und Kombüsen. MARPOL regelt es nicht, örtliche Vorschriften aber oft.
ballast-water: Ballastwasser. Wasser, das aufgenommen wird, um Trimm, Tiefgang oder Stabilität zu regeln. Es kann schädliche Arten von einem Meer ins andere tragen.
imo: Die Internationale Seeschifffahrts-Organisation. Die UN-Organisation, die die Übereinkommen zu Sicherheit, Gefahrenabwehr und Verschmutzung auf See erarbeitet.
mca: Die Maritime and Coastguard Agency. Die britische Behörde, die Sicherheitsstandards auf See durchsetzt, Seeleuten Zeugnisse ausstellt und die Küstenwache betreibt.
maib: Die Marine Accident Investigation Branch. Die britische Stelle, die Seeunfälle untersucht, um die Sicherheit zu verbessern, nicht um Schuld zuzuweisen.
flag-state: Flaggenstaat. Das Land, in dem ein Schiff registriert ist, dessen Recht an Bord gilt und das seine Zeugnisse ausstellt.
port-state-control: Hafenstaatkontrolle. Die Überprüfung ausländischer Schiffe in den Häfen eines Landes auf Einhaltung der internationalen Übereinkommen. Unsichere Schiffe können festgehalten werden.
classification-society: Klassifikationsgesellschaft. Eine unabhängige Organisation, die technische Regeln für Rumpf und Maschinen aufstellt und Schiffe danach besichtigt.
merchant-shipping-notice: Eine britische Bekanntmachung mit den technischen Einzelheiten einer Verordnung. Sie ist verbindlich, wenn die Verordnung auf sie verweist.
marine-guidance-note: Eine britische Bekanntmachung mit Hinweisen und Empfehlungen zu Sicherheit, Verschmutzungsverhütung und zur Einhaltung des Rechts.
ism-code: Der Internationale Code für die Organisation eines sicheren Schiffsbetriebs. Er verlangt von Unternehmen ein dokumentiertes System für sicheren Betrieb und Verschmutzungsverhütung.
safety-management-system: Sicherheitsmanagementsystem. Die dokumentierten Grundsätze und Verfahren, mit denen ein Unternehmen seine Schiffe sicher betreibt, Notfälle bewältigt und aus Vorfällen lernt.
designated-person-ashore: Durchführungsbeauftragter an Land. Die Person, die die Besatzung mit der obersten Unternehmensleitung verbindet und Sicherheit und Verschmutzungsverhütung auf jedem Schiff überwacht.
document-of-compliance: Zeugnis über die Erfüllung der einschlägigen Vorschriften. Es belegt, dass ein Unternehmen den ISM-Code erfüllt. Jedes seiner Schiffe führt eine Kopie mit.
non-conformity: Abweichung. Eine Lage, in der objektive Nachweise zeigen, dass eine Anforderung des Sicherheitsmanagementsystems nicht erfüllt wurde.
near-miss: Beinaheunfall. Ein Ereignis, das zu Verletzung, Schaden oder Verschmutzung hätte führen können, aber folgenlos blieb. Es wird gemeldet, damit andere daraus lernen.
mlc: Das Seearbeitsübereinkommen von 2006. Es legt die Mindestrechte der Seeleute bei Beschäftigung, Ruhezeit, Unterkunft, Gesundheit und sozialer Betreuung fest.
seafarer-employment-agreement: Heuervertrag. Der schriftliche Vertrag zwischen Seemann und Reeder, der Heuer, Urlaub, Kündigung und Heimschaffung regelt.
hours-of-rest: Ruhezeit. Die dienstfreie Zeit. Das übliche Minimum sind 10 Stunden in jedem Zeitraum von 24 Stunden und 77 Stunden in jedem Zeitraum von sieben Tagen.
stcw: Das internationale Übereinkommen über Normen für die Ausbildung, die Erteilung von Befähigungszeugnissen und den Wachdienst. Es regelt Qualifikation und Wachdienst der Seeleute.
isps-code: Der Internationale Code für die Gefahrenabwehr auf Schiffen und in Hafenanlagen. Er legt drei Gefahrenstufen fest und verlangt Pläne und Beauftragte für die Gefahrenabwehr.
official-log-book: Amtliches Schiffstagebuch. Der vom Flaggenstaat vorgeschriebene Nachweis etwa über Übungen, Kontrollen, Besatzungswechsel, Unfälle, Geburten und Todesfälle.
gmdss: Das weltweite Seenot- und Sicherheitsfunksystem. Die Funk- und Satellitendienste, mit denen sich überall auf See Alarm auslösen und Sicherheitsinformationen empfangen lassen.
sea-area-a1: Seegebiet A1. Das Gebiet in Reichweite mindestens einer VHF-Küstenfunkstelle, die ununterbrochen auf DSC-Alarme wacht.
digital-selective-calling: Digitaler Selektivruf. Ein Funkverfahren, das einen kurzen digitalen Alarm oder Anruf mit der Schiffskennung an eine oder an alle Funkstellen sendet.
mmsi: Rufnummer des mobilen Seefunkdienstes. Die neunstellige Nummer, die ein Schiff oder eine Küstenfunkstelle in DSC und AIS kennzeichnet.
mayday: Das gesprochene Notzeichen, wenn ein Schiff oder eine Person in ernster und unmittelbarer Gefahr ist und sofort Hilfe braucht.
mayday-relay: Eine Notmeldung, die eine Funkstelle für ein anderes Schiff oder eine Person in Not aussendet.
pan-pan: Das gesprochene Dringlichkeitszeichen für eine sehr dringende Meldung zur Sicherheit eines Schiffs oder einer Person, wenn noch kein Notfall vorliegt.
securite: Das gesprochene Sicherheitszeichen, das einer wichtigen nautischen Warnung oder Wetterwarnung vorangeht.
seelonce-mayday: Die gesprochene Anordnung, die auf einem Kanal Funkstille gebietet, solange Notverkehr läuft.
epirb: Seenotfunkbake. Eine schwimmfähige Bake, die einen Notalarm und die Schiffskennung über Satellit auf 406 MHz sendet.
sart: Radartransponder für Suche und Rettung. Er führt Retter zu Überlebenden, indem er auf einem X-Band-Radar eine Linie aus zwölf Punkten erzeugt.
navtex: Ein System, das in Küstengewässern nautische Warnungen und Wettervorhersagen automatisch als Text empfängt, auf Englisch auf 518 kHz.
maritime-safety-information: Sicherheitsinformationen für die Seeschifffahrt. Nautische Warnungen, Wetterwarnungen, Vorhersagen und andere dringende Sicherheitsmeldungen, die an Schiffe ausgestrahlt werden.
smcp: IMO-Standardredewendungen für die Seefahrt. Einfache, feste englische Wendungen für die klare Verständigung zwischen Schiffen, mit Land und an Bord.
simplex: Wechselsprechen. Funkbetrieb auf einer einzigen Frequenz, bei dem zwei Funkstellen abwechselnd sprechen müssen.
international-code-of-signals: Internationales Signalbuch. Das System aus Buchstaben und Zahlen, per Flagge, Licht, Schall oder Funk übermittelt, das in jeder Sprache dasselbe bedeutet.
flag-hoist: Flaggensignal. Eine oder mehrere Signalflaggen, die zusammen an einer Flaggleine gesetzt und von oben nach unten gelesen werden.
answering-pennant: Antwortwimpel. Der rot-weiß gestreifte Wimpel, der halb gesetzt wird, wenn ein Signal gesehen ist, und ganz, wenn es verstanden ist.
substitute: Hilfsstander. Eine dreieckige Flagge, die eine vorangehende Flagge desselben Signals wiederholt, sodass ein Flaggensatz genügt.
ensign: Nationalflagge. Die Flagge, die die Staatszugehörigkeit eines Schiffs zeigt, normalerweise am oder nahe dem Heck.
courtesy-flag: Gastlandflagge. Die Seeflagge des besuchten Landes, als Zeichen der Achtung an der Steuerbordseite des Masts gesetzt.
morse-code: Morsecode. Ein Verfahren, Buchstaben und Zahlen als Punkte und Striche mit Licht oder Schall zu übermitteln.
rocket-parachute-flare: Fallschirmsignalrakete. Eine Seenotrakete, die mindestens 300 Meter steigt und einen roten Leuchtsatz ausstößt, der mindestens 40 Sekunden brennt.
hand-flare: Handfackel. Eine rote, in der Hand gehaltene Seenotfackel, die mindestens eine Minute brennt und Rettern deine genaue Position zeigt.
iamsar: Das Internationale Handbuch für Suche und Rettung in Luft- und Seefahrt. Band III wird an Bord mitgeführt und leitet Schiffe an, die Hilfe leisten oder brauchen.
rescue-coordination-centre: Rettungsleitstelle. Die Stelle an Land, die Such- und Rettungseinsätze in ihrem Gebiet organisiert und leitet.
on-scene-coordinator: Einsatzleiter vor Ort. Die Person, oft ein Kapitän, die bestimmt wird, um die suchenden Einheiten am Unglücksort zu koordinieren.
search-datum: Bezugspunkt der Suche. Die wahrscheinlichste Position der gesuchten Personen oder Fahrzeuge unter Berücksichtigung der Drift. Auf ihr bauen die Suchmuster auf.
expanding-square-search: Suche im wachsenden Quadrat. Ein Schiff beginnt am Bezugspunkt und sucht in einer quadratischen Spirale mit immer längeren Schlägen nach außen.
sector-search: Sektorsuche. Die Suche in einem kleinen Gebiet auf Schlägen, die wie Speichen durch den Bezugspunkt laufen, mit jeder Drehung um 120 Grad nach Steuerbord.
hi-line: Führungsleine. Eine leichte, beschwerte Leine vom Hubschrauber, mit der die Besatzung das Windenseil führt. Sie darf nie belegt werden.
