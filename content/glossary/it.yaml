chart-datum: Livello di riferimento degli scandagli. Il livello da cui si misurano i fondali e le quote emergenti sulla carta. Sulle carte dell'Ammiragliato è di solito vicino alla minima marea astronomica.
drying-height: Quota emergente. Altezza sul livello di riferimento degli scandagli di un elemento che la marea copre e scopre. Sulla carta è sottolineata.
lowest-astronomical-tide: Minima marea astronomica. Il livello più basso previsto per la marea in condizioni meteo medie, con qualsiasi posizione del Sole e della Luna.
spring-tide: Marea sizigiale. Marea di grande ampiezza e con forti correnti, che si verifica uno o due giorni dopo la luna nuova e la luna piena.
neap-tide: Marea di quadratura. Marea di piccola ampiezza e con deboli correnti, che si verifica poco dopo il primo e l'ultimo quarto di luna.
tidal-stream: Corrente di marea. Movimento orizzontale dell'acqua causato dalla marea. Si indica con la direzione verso cui scorre e con la velocità.
set: Direzione della corrente. Quella verso cui scorre una corrente marina o di marea, espressa in gradi veri.
leeway: Scarroccio. Angolo tra la prora della nave e il suo percorso rispetto all'acqua, dovuto al vento che la spinge di lato.
dead-reckoning: Punto stimato. Posizione ricavata dalla prora seguita e dal cammino percorso dall'ultimo punto nave, senza tener conto di marea e scarroccio.
estimated-position: Punto stimato corretto. Il punto stimato a cui si applicano lo scarroccio e l'effetto della corrente marina o di marea.
running-fix: Punto nave con rilevamenti successivi. Si ottiene da due luoghi di posizione presi in istanti diversi, trasportando il primo lungo la rotta.
cocked-hat: Triangolo d'errore. Piccolo triangolo che si forma quando tre luoghi di posizione non si incontrano in un punto. Se è grande, segnala un errore.
transit: Allineamento. Due oggetti fissi, riportati sulla carta, visti in linea. Dà un luogo di posizione preciso e permette di controllare la bussola.
clearing-bearing: Rilevamento di sicurezza. Rilevamento limite, prestabilito, di un oggetto riportato sulla carta. Restando dal lato sicuro, la nave si tiene franca da un pericolo.
variation: Declinazione magnetica. Angolo tra il nord vero e il nord magnetico in un luogo. È indicata sulla carta e cambia lentamente nel tempo.
deviation: Deviazione. Angolo tra il nord magnetico e il nord bussola, causato dal magnetismo della nave stessa. Cambia con la prora.
course-to-steer: Prora da governare. Quella che fa seguire la rotta prevista, una volta compensati corrente di marea, corrente marina e scarroccio.
nautical-mile: Miglio nautico. Unità di distanza in mare, pari a 1852 metri, quasi esattamente un primo di latitudine.
rhumb-line: Lossodromia. Linea che taglia tutti i meridiani con lo stesso angolo. Sulla carta di Mercatore è una retta.
great-circle: Circolo massimo. Circolo sulla Terra che ha per centro il centro della Terra. Il suo arco, l'ortodromia, è il percorso più breve tra due luoghi.
passage-plan: 'Piano di viaggio. Il piano da ormeggio a ormeggio, preparato e seguito in quattro fasi: valutazione, pianificazione, esecuzione e monitoraggio.'
under-keel-clearance: Franco sotto chiglia. Altezza d'acqua tra il punto più basso della nave e il fondo.
air-draught: Tirante d'aria. Altezza dal galleggiamento al punto più alto della nave, da cui dipende se può passare sotto un ponte o un cavo.
parallel-indexing: Indici paralleli. Metodo per controllare la rotta con il radar, mantenendo l'eco di un bersaglio fisso su una linea parallela alla rotta prevista.
notices-to-mariners: Avvisi ai naviganti. Avvisi ufficiali, pubblicati ogni settimana, con le correzioni necessarie per tenere aggiornate carte e pubblicazioni nautiche.
ecdis: Sistema di informazione e visualizzazione delle carte elettroniche. Apparato omologato che mostra le carte elettroniche ufficiali con la posizione della nave e può sostituire quelle cartacee.
enc: Carta nautica elettronica. Carta vettoriale ufficiale per l'ECDIS, i cui elementi si possono interrogare e possono far scattare allarmi.
safety-contour: Batimetrica di sicurezza. L'isobata che il navigante sceglie sull'ECDIS per separare le acque sicure da quelle pericolose e far scattare gli allarmi.
gnss: Sistema globale di navigazione satellitare. Qualsiasi sistema di satelliti che dà la posizione in tutto il mondo, come GPS o Galileo.
arpa: Ausilio per il tracciamento radar automatico. Funzione del radar che insegue i bersagli e ne calcola rotta, velocità e punto di massimo avvicinamento.
index-error: Errore d'indice. Errore del sestante quando i due specchi non sono paralleli con l'alidada a zero. Si applica a ogni lettura.
colregs: Regolamento internazionale per prevenire gli abbordi in mare. Le regole di governo, fanali, segnali diurni e altri segnali che tutte le navi seguono.
power-driven-vessel: Nave a propulsione meccanica. Qualsiasi nave mossa da macchine. Una barca a vela lo diventa ogni volta che è spinta dal motore.
sailing-vessel: Nave a vela. Nave che procede a vela senza usare il motore, se ne ha uno, per la propulsione.
underway: In navigazione. Non all'ancora, né ormeggiata a terra, né incagliata. Una nave alla deriva è comunque in navigazione.
making-way: Con abbrivio. In moto rispetto all'acqua, anziché ferma. Una nave può essere in navigazione senza avere abbrivio.
not-under-command: Nave che non governa. Per una circostanza eccezionale, come un'avaria alla macchina o al timone, non può manovrare come prescrivono le Regole e quindi lasciare libera la rotta.
restricted-in-her-ability-to-manoeuvre: Con manovrabilità limitata. Che non può lasciare libera la rotta a un'altra nave perché la natura del suo lavoro, come il dragaggio o la posa di cavi, ne limita le manovre.
constrained-by-her-draught: Condizionata dalla propria immersione. Nave a propulsione meccanica che può a malapena deviare dalla rotta, per il suo pescaggio rispetto a profondità e larghezza delle acque navigabili.
engaged-in-fishing: Intenta alla pesca. Che pesca con reti, lenze, reti a strascico o altri attrezzi che ne riducono la manovrabilità. La pesca alla traina non conta.
give-way-vessel: Nave che deve lasciare libera la rotta. Deve tenersi discosta dall'altra, manovrando per tempo e in modo deciso.
stand-on-vessel: Nave con diritto di rotta. All'inizio mantiene rotta e velocità mentre l'altra si tiene discosta. Può manovrare e, in ultimo, deve farlo.
risk-of-collision: Rischio di abbordaggio. Pericolo che due navi si scontrino. Esiste se il rilevamento bussola di una nave che si avvicina quasi non cambia, o in caso di dubbio.
close-quarters-situation: Situazione di eccessiva vicinanza. Avvicinamento tale da lasciare poco spazio o tempo per evitare l'abbordaggio. Le Regole non fissano una distanza.
safe-speed: Velocità di sicurezza. Quella che permette alla nave di agire in modo appropriato per evitare un abbordaggio e di fermarsi entro una distanza adatta alle condizioni.
look-out: Servizio di vedetta. Vigilanza continua, visiva, uditiva e con tutti i mezzi disponibili, per valutare la situazione e il rischio di abbordaggio.
restricted-visibility: Visibilità ridotta. Ogni condizione in cui nebbia, foschia, neve, forte pioggia, tempeste di sabbia o cause analoghe limitano la distanza a cui si vede.
in-sight-of-one-another: In vista l'una dell'altra. Si dice di due navi quando una può essere osservata visivamente dall'altra. La scoperta con radar o AIS non conta.
overtaking: Raggiungere. Avvicinarsi a un'altra nave da più di 22,5 gradi a poppavia del suo traverso, da dove di notte se ne vede solo il fanale di poppa.
head-on-situation: Situazione di rotte opposte. Due navi a propulsione meccanica si incontrano con rotte opposte o quasi opposte, con rischio di abbordaggio. Entrambe devono accostare a dritta.
crossing-situation: Situazione di rotte incrociate. Due navi a propulsione meccanica si incrociano con rischio di abbordaggio. Lascia libera la rotta quella che vede l'altra sulla propria dritta.
traffic-separation-scheme: Schema di separazione del traffico. Misura di organizzazione del traffico che separa i flussi opposti, dando a ciascuno una corsia a senso unico.
inshore-traffic-zone: Zona di traffico costiero. Area tra uno schema di separazione del traffico e la costa, che il traffico in transito di norma non deve usare.
not-impede: Non intralciare. Manovrare abbastanza presto da lasciare a un'altra nave lo spazio per passare in sicurezza, se possibile prima che sorga il rischio di abbordaggio.
closest-point-of-approach: Punto di massimo avvicinamento. La distanza minima a cui si troveranno due navi se entrambe mantengono rotta e velocità attuali.
aspect: "Aspetto. Come ti si presenta un'altra nave: il rilevamento polare della tua nave, contato dalla sua prua."
abaft-the-beam: A poppavia del traverso. In una direzione più a poppa della perpendicolare all'asse longitudinale della nave.
masthead-light: Fanale di testa d'albero. Luce bianca sull'asse longitudinale, visibile su un arco di 225 gradi, dalla prua fino a 22,5 gradi a poppavia del traverso su ciascun lato.
sidelight: Fanale laterale. Luce verde a dritta o rossa a sinistra, visibile su un arco di 112,5 gradi, dalla prua fino a poppavia del traverso.
sternlight: Fanale di poppa o di coronamento. Luce bianca a poppa, visibile su un arco di 135 gradi, cioè 67,5 gradi per lato a partire dalla poppa.
towing-light: Fanale di rimorchio. Luce gialla con lo stesso arco del fanale di poppa, mostrata sopra di esso dalla nave che rimorchia di poppa.
all-round-light: Fanale visibile per tutto l'orizzonte. Luce che si vede senza interruzione su tutti i 360 gradi.
anchor-light: Fanale di fonda. Luce bianca visibile per tutto l'orizzonte, mostrata da una nave all'ancora. Una nave di 50 metri o più ne mostra due, quella di prua più alta.
day-shape: Segnale diurno. Pallone, cono, cilindro o rombo nero che una nave mostra di giorno per indicare alle altre che cosa sta facendo.
short-blast: Suono breve. Fischio di circa un secondo, usato nei segnali di manovra, di avvertimento e da nebbia.
prolonged-blast: Suono prolungato. Fischio da quattro a sei secondi, usato nella nebbia, nei gomiti senza visuale e nei segnali di sorpasso.
fog-signal: Segnale da nebbia. Segnale sonoro che una nave emette a intervalli fissi in una zona di visibilità ridotta o nei pressi, per indicare la sua presenza e che cosa sta facendo.
length-of-tow: Lunghezza del rimorchio. Distanza dalla poppa della nave che rimorchia all'estremità poppiera del rimorchio. Fanali e segnali diurni cambiano se supera i 200 metri.
composite-unit: Unità composita. Una nave che spinge e quella spinta, unite così rigidamente da contare come un'unica nave a propulsione meccanica.
trawling: Pesca a strascico. Si pratica trascinando in acqua una rete o un altro attrezzo. Il peschereccio mostra un fanale verde sopra uno bianco, visibili per tutto l'orizzonte.
iala: Organizzazione internazionale per gli ausili alla navigazione marittima (AISM). Il suo sistema di segnalamento divide il mondo in Regione A e Regione B.
lateral-mark: Segnale laterale. Segnale rosso o verde su un lato di un canale. Entrando in porto, il rosso è a sinistra nella Regione A e a dritta nella Regione B.
cardinal-mark: Segnale cardinale. Segnale nero e giallo detto nord, est, sud oppure ovest. Le acque sicure sono dal lato che gli dà il nome.
isolated-danger-mark: Segnale di pericolo isolato. Segnale nero con fasce rosse e due sfere nere, posto su un piccolo pericolo circondato da acque navigabili.
safe-water-mark: Segnale di acque sicure. Segnale a strisce verticali rosse e bianche, circondato da acque navigabili, spesso all'imboccatura di un canale.
special-mark: Segnale speciale. Segnale giallo che indica una zona o un elemento particolare, come un cavo, un allevamento ittico o un'area per lo sci nautico.
preferred-channel-mark: Segnale di canale preferenziale. Segnale laterale con una fascia dell'altro colore, posto dove un canale si divide per indicare la via principale.
emergency-wreck-buoy: Boa di emergenza per relitti. Boa a strisce verticali blu e gialle con luce alternata blu e gialla, posta per breve tempo su un nuovo relitto.
direction-of-buoyage: Senso convenzionale del segnalamento. Stabilisce il lato sinistro e il lato dritto di un canale. Di norma è quello di una nave che arriva dal mare.
topmark: Miraglio. Forma in cima a una boa o a una meda, come un cono, un cilindro o una sfera, che di giorno identifica il segnale.
occulting: Intermittente. Luce che si spegne a intervalli regolari e resta accesa più a lungo di quanto resti spenta.
isophase: Isofase. Luce con periodi uguali di luce e di eclisse, indicata sulla carta con Iso.
sector-light: Luce a settori. Mostra colori diversi su archi diversi, per segnalare un canale sicuro e i pericoli ai suoi lati.
leading-lights: Luci di allineamento. Due luci, la posteriore più alta, che si vedono in linea quando la nave è sulla rotta sicura.
nominal-range: Portata nominale. Distanza a cui si vede una luce quando la visibilità meteorologica è di 10 miglia nautiche. È la portata indicata sulle carte.
dipping-distance: Portata geografica. Distanza a cui una luce appare o scompare proprio all'orizzonte. Dipende dall'altezza della luce e dall'elevazione del tuo occhio.
racon: Risponditore radar che reagisce all'impulso del radar di una nave e appare sullo schermo come una lettera Morse oltre la propria posizione.
officer-of-the-watch: Ufficiale di guardia. L'ufficiale di coperta responsabile della guardia in navigazione, che rappresenta il comandante e durante il turno risponde della sicurezza della navigazione.
standing-orders: Ordini permanenti. Istruzioni scritte e permanenti del comandante sulla tenuta della guardia a bordo, che ogni ufficiale di guardia legge e firma.
night-orders: Consegne per la notte. Istruzioni scritte del comandante per una determinata notte o un determinato periodo, che integrano gli ordini permanenti.
the-con: La direzione della manovra. Il controllo di rotta e velocità della nave. Spetta a una sola persona alla volta e si cede con parole chiare.
bridge-resource-management: Gestione delle risorse di plancia. Buon uso di tutte le persone, gli apparati e le informazioni in plancia, perché l'errore di uno sia notato prima che faccia danni.
situational-awareness: Consapevolezza della situazione. Sapere che cosa accade intorno alla nave, capire che cosa significa e prevedere che cosa accadrà dopo.
closed-loop-communication: Comunicazione a circuito chiuso. Dare un ordine, sentirlo ripetere e confermarlo, così che entrambi sappiano che è stato capito.
error-chain: Catena degli errori. Serie di piccoli errori o guasti che insieme portano a un incidente. Spezzare un solo anello può evitarlo.
authority-gradient: Gradiente di autorità. Differenza di potere tra superiori e subordinati in una squadra. Se è eccessiva, i subordinati non si fanno sentire.
bnwas: Sistema di allarme per la guardia in plancia. Apparato che avverte altre persone a bordo se chi è di guardia smette di rispondere.
ais: Sistema di identificazione automatica. Apparato VHF che scambia automaticamente identità, posizione, rotta e velocità con altre navi e stazioni a terra.
vessel-traffic-service: Servizio di assistenza al traffico marittimo. Servizio a terra che controlla le navi in un porto o in una zona trafficata e dà loro informazioni, consigli o istruzioni.
pilot-card: Scheda per il pilota. Riepilogo di dimensioni, pescaggio, macchine e qualità di manovra della nave, consegnato al pilota all'imbarco.
non-follow-up: Governo non asservito. Modalità in cui il timone si muove finché si tiene azionata una leva e resta dov'è quando la si rilascia.
echo-sounder: Ecoscandaglio. Strumento che misura la profondità dal tempo che un impulso sonoro impiega per raggiungere il fondo e tornare.
anchor-watch: Guardia alla fonda. Si tiene all'ancora per controllare la posizione della nave, il tempo, il traffico vicino e i propri fanali e segnali diurni.
isobar: Isobara. Linea di una carta del tempo che unisce i punti di uguale pressione. Più le isobare sono fitte, più il vento è forte.
depression: Depressione. Area di bassa pressione che di solito porta nubi, pioggia e venti forti. Nell'emisfero nord le girano intorno in senso antiorario.
anticyclone: Anticiclone. Area di alta pressione, di solito con tempo stabile. Nell'emisfero nord i venti le girano intorno in senso orario.
warm-front: Fronte caldo. Limite lungo cui l'aria calda avanza e sale sopra aria più fredda, portando nubi sempre più basse, pioggia continua e visibilità peggiore.
cold-front: Fronte freddo. Limite lungo cui l'aria fredda si incunea sotto aria più calda, portando forte pioggia e groppi, poi schiarite e rovesci.
occluded-front: Fronte occluso. Si forma quando un fronte freddo raggiunge un fronte caldo e solleva l'aria calda dalla superficie.
veering: Rotazione oraria. Cambio della direzione del vento in senso orario, per esempio da sud-ovest a nord-ovest.
backing: Rotazione antioraria. Cambio della direzione del vento in senso antiorario, per esempio da ovest a sud-ovest.
buys-ballots-law: Legge di Buys Ballot. Con le spalle al vento, la bassa pressione è alla tua sinistra nell'emisfero nord e alla tua destra nell'emisfero sud.
dew-point: Punto di rugiada. Temperatura a cui l'aria deve raffreddarsi per diventare satura, così che inizino a formarsi nebbia, nubi o rugiada.
advection-fog: Nebbia da avvezione. Si forma quando aria calda e umida scorre su un mare più freddo. Può durare giorni, anche con vento teso.
radiation-fog: Nebbia da irraggiamento. Si forma sulla terraferma nelle notti serene e calme, quando il suolo si raffredda. Può estendersi a fiumi e acque costiere.
katabatic-wind: Vento catabatico. Vento di aria fredda e densa che scende lungo un pendio, spesso di notte, e può investire all'improvviso un ancoraggio.
sea-breeze: Brezza di mare. Vento diurno che soffia dal mare verso terra, perché la terra si scalda più in fretta dell'acqua.
squall: Groppo. Aumento improvviso e forte del vento che dura almeno un minuto, spesso con pioggia intensa e un salto di direzione.
beaufort-scale: Scala Beaufort. Scala della forza del vento da 0, calma, a 12, uragano, che si può stimare dall'aspetto del mare.
apparent-wind: Vento apparente. Quello che si sente su una nave in moto, somma del vento reale e del vento creato dal suo avanzamento.
fetch: Tratto di mare aperto su cui ha soffiato il vento. Più è lungo, più le onde sono grandi.
swell: Mare lungo. Onde lunghe e regolari sollevate da un vento che ha soffiato altrove o in precedenza.
tropical-revolving-storm: Ciclone tropicale. Intenso sistema di bassa pressione che si forma sui mari tropicali caldi. I più forti si chiamano uragani, tifoni o cicloni.
dangerous-semicircle: "Semicerchio pericoloso. La metà di un ciclone tropicale in cui i venti sono più forti e spingono la nave verso la sua traiettoria: quella destra nell'emisfero nord."
synoptic-chart: Carta sinottica. Carta del tempo che mostra isobare, sistemi barici e fronti su una vasta area in un dato istante.
displacement: Dislocamento. Peso totale della nave con tutto ciò che contiene, uguale al peso dell'acqua che sposta.
deadweight: 'Portata lorda. Il peso che la nave trasporta, come combustibile, acqua, provviste e persone: il dislocamento meno il peso a nave vacante.'
lightship: Nave vacante. Peso della nave completa ma vuota, senza combustibile, acqua, provviste, equipaggio né ospiti.
draught: Pescaggio o immersione. Distanza verticale dal galleggiamento al punto più basso della chiglia.
freeboard: Bordo libero. Distanza verticale dal galleggiamento all'orlo del ponte stagno principale, misurata a centro nave.
reserve-buoyancy: Riserva di spinta. Volume degli spazi stagni sopra il galleggiamento, che tiene a galla la nave quando imbarca peso o acqua.
trim: Assetto. Differenza tra l'immersione di prua e quella di poppa. Una nave più immersa a poppa è appoppata.
centre-of-gravity: Centro di gravità. Il punto, detto G, in cui tutto il peso della nave agisce verticalmente verso il basso.
centre-of-buoyancy: Centro di carena. Il centro del volume immerso dello scafo, detto B, in cui la spinta agisce verticalmente verso l'alto.
metacentre: Metacentro. Il punto, detto M, in cui la verticale della spinta incontra il piano di simmetria quando la nave sbanda di un piccolo angolo.
metacentric-height: Altezza metacentrica. La distanza, detta GM, dal centro di gravità al metacentro sovrastante. Misura la stabilità ai piccoli angoli di sbandamento.
righting-lever: Braccio raddrizzante. La distanza orizzontale, detta GZ, tra le verticali del peso e della spinta in una nave sbandata. È ciò che la riporta dritta.
free-surface-effect: Effetto degli specchi liberi. Perdita di stabilità causata dal liquido che si sposta in una cassa o in un locale parzialmente pieno quando la nave sbanda.
heel: Sbandamento. Inclinazione laterale causata da una forza esterna, come il vento, le onde o un'accostata stretta.
list: Sbandamento permanente. Inclinazione costante su un lato, causata da pesi a bordo posti fuori dal piano di simmetria.
angle-of-loll: Angolo di ingavonamento. Angolo a cui si ferma una nave con stabilità iniziale negativa. Può ricadere allo stesso angolo sul lato opposto.
stiff-vessel: Nave dura. Ha una grande altezza metacentrica, si raddrizza in fretta e ha un rollio breve e brusco.
tender-vessel: Nave cedevole. Ha una piccola altezza metacentrica, sbanda facilmente e ha un rollio lungo e lento.
angle-of-vanishing-stability: Angolo di capovolgimento. Angolo di sbandamento a cui il braccio raddrizzante si annulla. Oltre, la nave si capovolge.
downflooding: Allagamento da aperture. Ingresso d'acqua nello scafo da un'apertura priva di chiusura stagna alle intemperie, quando la nave sbanda tanto da immergerla.
watertight: Stagno all'acqua. In grado di impedire il passaggio dell'acqua nei due sensi, anche sotto la pressione di un compartimento allagato.
weathertight: Stagno alle intemperie. In grado di tenere fuori pioggia, spruzzi e onde con qualsiasi mare, ma non costruito per restare sott'acqua.
broaching: Traversarsi. Essere portati di colpo, senza controllo, al traverso delle onde mentre si corre con mare grosso in poppa.
length-overall: Lunghezza fuori tutto. La lunghezza massima della nave, dal punto più a prua al punto più a poppa.
gross-tonnage: Stazza lorda. Misura del volume chiuso totale di una nave, non del suo peso. Determina quali norme le si applicano.
load-line: Marca di bordo libero. Segno sulla murata che indica l'immersione massima a cui la nave può essere caricata per legge.
bulkhead: Paratia. Parete verticale all'interno della nave. La divide in compartimenti, la irrobustisce e può contenere l'acqua o il fuoco.
collision-bulkhead: Paratia di collisione. La robusta paratia stagna più vicina alla prua, che limita l'allagamento se la prua è danneggiata.
sheer: Cavallino o insellatura. Curvatura del ponte verso l'alto, da centro nave verso prua e verso poppa.
camber: Bolzone. Curvatura del ponte, che scende dalla mezzeria verso i due lati e fa defluire l'acqua.
hogging: Inarcamento. Flessione dello scafo in cui il centro si alza e le estremità si abbassano, come con la cresta di un'onda a centro nave.
sagging: Insellamento. Flessione dello scafo in cui il centro si abbassa e le estremità si alzano, come con il cavo di un'onda a centro nave.
racking: Deformazione trasversale. Distorsione laterale della sezione dello scafo, causata dal rollio. La contrastano le paratie e le squadre tra ordinate e bagli.
panting: Movimento del fasciame verso l'interno e l'esterno vicino alla prua, causato dalle variazioni di pressione dell'acqua quando la nave beccheggia.
pounding: Forte impatto della parte prodiera del fondo sul mare quando la nave beccheggia.
bilge: Sentina. La parte più bassa dell'interno dello scafo, dove si raccolgono l'acqua e l'olio delle perdite.
seacock: Presa a mare. Valvola montata dove un tubo attraversa lo scafo, per poter chiudere l'ingresso al mare.
freeing-port: Portello di scarico. Apertura nell'impavesata che fa defluire rapidamente fuori bordo l'acqua imbarcata in coperta.
galvanic-corrosion: Corrosione galvanica. Consumo del meno nobile di due metalli diversi quando sono collegati elettricamente in acqua di mare.
sacrificial-anode: Anodo sacrificale. Blocco di zinco, alluminio o magnesio montato perché si corroda al posto di scafo, assi ed eliche.
safe-working-load: Carico di lavoro sicuro. Il carico massimo per cui un'attrezzatura di sollevamento è certificata nell'uso normale.
pivot-point: Punto giratorio. Il punto intorno a cui la nave sembra ruotare. È verso prua in marcia avanti e verso poppa in marcia addietro.
transverse-thrust: Effetto evolutivo dell'elica. La spinta laterale di un'elica che gira. In marcia addietro, un'elica destrorsa a passo fisso porta la poppa a sinistra.
turning-circle: Curva di evoluzione. Il percorso che la nave descrive quando si mette il timone alla banda e lo si mantiene.
steerage-way: Velocità di governo. Abbrivio sufficiente perché il timone controlli la prora della nave.
windage: Superficie esposta al vento. L'area della nave sopra l'acqua su cui il vento può fare presa.
squat: Aumento di immersione e variazione di assetto di una nave in moto su bassi fondali. Cresce all'incirca con il quadrato della velocità.
bank-effect: Effetto sponda. Tendenza, navigando vicino a una sponda, della prua a essere respinta e della poppa a essere attratta.
interaction: Interazione. Repulsione e attrazione tra navi che passano molto vicine, dovute alla pressione dell'acqua intorno agli scafi.
scope: Calumo. Lunghezza di catena filata, in rapporto al fondale.
shackle-of-cable: Lunghezza di catena. Tratto standard di catena dell'ancora, pari a 15 braccia, cioè circa 27,5 metri.
catenary: Catenaria. La curva che assume la catena dell'ancora o il cavo di rimorchio. Assorbe gli strappi e mantiene orizzontale il tiro sull'ancora.
windlass: Salpancore. Il verricello a motore sul ponte di prua che fila e salpa l'ancora e la sua catena.
brought-up: Che ha fatto testa. Si dice della nave trattenuta dall'ancora che tiene, dopo che la catena è venuta in forza e poi si è allentata.
dragging-anchor: Arare. Spostarsi dalla posizione perché l'ancora scivola sul fondo invece di tenere.
swinging-circle: Campo di giro. L'area che una nave alla fonda può spazzare. Il raggio è la lunghezza di catena filata più la lunghezza della nave.
spring-line: Spring. Cavo d'ormeggio disteso lungo la murata, che impedisce alla nave di spostarsi avanti o indietro in banchina.
mediterranean-moor: Ormeggio in andana. Con la poppa in banchina e la prua trattenuta dalle ancore o dalla cima di un corpo morto.
snap-back: Colpo di frusta. Violento ritorno di un cavo che si spezza sotto carico. Può uccidere chi si trova sulla sua traiettoria.
bight: Doppino. Ansa o curva in bando di una cima. Non starci mai dentro, perché può tesarsi senza preavviso.
pilot-ladder: Biscaglina del pilota. Scala di corda con gradini rigidi e traverse, costruita e armata secondo norme internazionali perché il pilota imbarchi in sicurezza.
tender: Battello di servizio. Piccola imbarcazione che uno yacht porta a bordo o rimorchia, usata per trasportare persone e provviste e per gli sport acquatici.
kill-cord: Stacco di sicurezza. Cordino tra il conducente e un interruttore, che spegne il motore se il conducente viene sbalzato dai comandi.
personal-watercraft: Moto d'acqua. Piccolo mezzo a idrogetto su cui si sta seduti o in piedi, anziché al suo interno.
rib: Gommone a chiglia rigida. Imbarcazione aperta e veloce, con scafo rigido e tubolari gonfiabili lungo i lati.
davit: Gru per imbarcazioni. Gru o braccio che porta fuori bordo un battello o una zattera per metterli a mare e recuperarli.
painter: Barbetta. La cima fissata alla prua di un battello, o a una zattera, per ormeggiarli o rimorchiarli.
lee: Sottovento o ridosso. Il lato riparato di una nave o della costa, opposto al vento. Uno yacht fa ridosso per proteggere un battello sottobordo.
towing-bridle: Patta d'oca di rimorchio. Cavo a due bracci che ripartisce il carico su due punti robusti e aiuta il rimorchio a seguire dritto.
passerelle: Passerella di uno yacht, di solito distesa dalla poppa alla banchina quando è ormeggiato di poppa.
passenger: Passeggero. Chiunque sia a bordo tranne il comandante, chi è impiegato nei servizi della nave e i bambini di età inferiore a un anno.
decompression-illness: Patologia da decompressione. Lesione causata da bolle di gas che si formano nel corpo di un subacqueo durante o dopo la risalita. Richiede ossigeno e un consulto medico urgente.
thermal-runaway: Fuga termica. Autoriscaldamento incontrollato di una batteria agli ioni di litio, che libera gas tossico e infiammabile e può causare un incendio o un'esplosione.
solas: Convenzione internazionale per la salvaguardia della vita umana in mare, che fissa le norme minime per costruire, equipaggiare e gestire le navi.
yacht-code: Norma di sicurezza del Red Ensign Group per i grandi yacht commerciali, accettata come equivalente alle convenzioni scritte per le navi mercantili.
life-saving-appliances: Mezzi di salvataggio. Le dotazioni per salvare la vita a chi finisce in acqua o abbandona la nave, come giubbotti, salvagenti anulari e zattere.
muster-list: Ruolo d'appello. Il documento affisso che riporta i segnali di allarme e dice a ogni membro dell'equipaggio dove andare e che cosa fare in emergenza.
muster-station: Punto di riunione. Il luogo in cui equipaggio e ospiti si radunano, e vengono contati, quando suona l'allarme di emergenza.
general-emergency-alarm: Allarme generale di emergenza. Sette o più suoni brevi seguiti da uno lungo, con il fischio e i campanelli d'allarme, che chiamano tutti ai punti di riunione.
liferaft: Zattera di salvataggio. Mezzo di sopravvivenza gonfiabile, con tenda e dotazioni di emergenza, che tiene le persone fuori dall'acqua dopo l'abbandono nave.
hydrostatic-release-unit: Sgancio idrostatico. Dispositivo che libera automaticamente una zattera o un trasmettitore con la pressione dell'acqua, prima che la nave, affondando, li porti oltre i quattro metri.
weak-link: Anello debole. Elemento che trattiene la barbetta della zattera quanto basta per gonfiarla e poi si rompe, così che la nave non la trascini a fondo.
immersion-suit: Tuta di immersione. Tuta impermeabile che copre tutto il corpo tranne il viso e rallenta la perdita di calore in acqua fredda.
rescue-boat: Battello di emergenza. Tenuto pronto per una rapida messa a mare, per recuperare persone dall'acqua e radunare le zattere.
cold-shock: Shock da freddo. Il boccheggiare, il respiro accelerato e lo sforzo del cuore nei primi minuti dopo l'ingresso in acqua fredda.
hypothermia: Ipotermia. Pericoloso calo della temperatura interna del corpo sotto i 35 °C, che causa confusione e può portare alla morte.
risk-assessment: Valutazione dei rischi. Esame attento di ciò che può causare danni in un lavoro, con quale probabilità e gravità, e di come tenerlo sotto controllo.
permit-to-work: Permesso di lavoro. Documento firmato, di durata limitata, che conferma che le precauzioni sono state prese prima di iniziare un lavoro pericoloso.
toolbox-talk: Briefing di sicurezza. Breve riunione subito prima di un lavoro, perché tutti gli interessati capiscano il compito, i pericoli e il proprio ruolo.
enclosed-space: Spazio chiuso. Spazio con aperture limitate e scarsa ventilazione, non progettato per lavorarci di continuo. La sua atmosfera può uccidere.
coswp: Codice delle pratiche di lavoro sicuro per i marittimi mercantili. La guida ufficiale del Regno Unito su salute e sicurezza a bordo.
fire-tetrahedron: 'Tetraedro del fuoco. Le quattro cose di cui un incendio ha bisogno: combustibile, calore, ossigeno e reazione chimica a catena. Basta toglierne una per spegnerlo.'
flashpoint: Punto di infiammabilità. La temperatura minima a cui un liquido emette vapori sufficienti ad accendersi per un istante a contatto con una fiamma.
boundary-cooling: Raffreddamento perimetrale. Spruzzare acqua sul lato esterno di ponti e paratie intorno a un incendio, perché il calore non passi ai locali vicini.
fire-damper: Serranda tagliafuoco. Sportello in una condotta di ventilazione che si chiude per togliere l'aria e fermare la propagazione di fumo e fiamme.
fire-main: Collettore antincendio. La rete di tubi che porta acqua di mare in pressione dalle pompe antincendio agli idranti di tutta la nave.
fire-control-plan: Piano antincendio. Disegno di ogni ponte con divisioni tagliafuoco, impianti di rivelazione, mezzi antincendio, comandi della ventilazione e vie di sfuggita.
breathing-apparatus: Autorespiratore. Maschera e bombola di aria compressa che permettono a una persona addestrata di lavorare nel fumo o in un'atmosfera pericolosa.
eebd: Respiratore per la fuga di emergenza. Cappuccio con almeno dieci minuti d'aria, solo per la fuga e mai per combattere un incendio o entrare in un locale.
international-shore-connection: Raccordo internazionale. Flangia standard che permette di pompare acqua da terra o da un'altra nave nel collettore antincendio.
quick-closing-valve: Valvola a chiusura rapida. Valvola di una cassa combustibile che si può chiudere dall'esterno del locale, per intercettare il combustibile in caso di incendio.
williamson-turn: 'Manovra di Williamson. Manovra per uomo a mare: timone tutto alla banda e, a 60 gradi dalla rotta, tutto alla banda opposta, per tornare lungo il percorso iniziale.'
scharnow-turn: 'Manovra di Scharnow. Riporta sul percorso per cercare chi è caduto da tempo: timone tutto alla banda e, a 240 gradi dalla rotta, tutto alla banda opposta.'
blackout: Perdita totale dell'alimentazione elettrica principale, che può fermare anche propulsione, governo e apparati di navigazione.
salvage: Soccorso marittimo. Aiuto volontario che salva una nave o dei beni da un pericolo in mare, e per il quale il soccorritore può chiedere un compenso.
marpol: Convenzione internazionale per la prevenzione dell'inquinamento causato da navi. I suoi sei allegati riguardano idrocarburi, liquidi nocivi, sostanze in colli, acque nere, rifiuti e aria.
special-area: Area speciale. Zona di mare in cui la MARPOL fissa limiti più severi agli scarichi, per la sua ecologia, le sue acque o il suo traffico.
emission-control-area: Area di controllo delle emissioni. Zona di mare con limiti più severi per zolfo, particolato o ossidi di azoto nei gas di scarico delle navi.
nearest-land: Terra più vicina. La linea di base da cui si misura il mare territoriale di uno Stato. Le distanze di scarico della MARPOL si contano da lì, non sempre dalla riva.
oil-record-book: Registro degli idrocarburi. Il registro ufficiale delle operazioni della nave con idrocarburi, come bunkeraggio, smaltimento delle morchie e scarico delle acque di sentina.
oily-water-separator: Separatore di acque oleose. Apparato che toglie gli idrocarburi dall'acqua di sentina, così che nessuno scarico ne contenga più di 15 parti per milione.
sopep: Piano di emergenza di bordo per l'inquinamento da idrocarburi. Il piano approvato che indica all'equipaggio come contenere e segnalare uno sversamento.
bunkering: Bunkeraggio. Imbarco di combustibile o di olio lubrificante, seguendo una lista di controllo che previene sversamenti e incendi.
garbage-record-book: Registro dei rifiuti. Il registro ufficiale di ogni scarico, conferimento a terra, incenerimento o perdita accidentale dei rifiuti della nave.
sewage: Acque nere. Reflui di gabinetti, orinatoi e locali medici, e ogni altra acqua mescolata con essi. L'Allegato IV della MARPOL ne regola lo scarico.
grey-water: Acque grigie. Reflui di docce, lavandini, lavanderie e cucine. La MARPOL non le regola, ma spesso lo fanno le norme locali.
ballast-water: Acqua di zavorra. Acqua imbarcata per regolare assetto, immersione o stabilità. Può trasportare specie dannose da un mare all'altro.
imo: Organizzazione marittima internazionale. L'agenzia delle Nazioni Unite che elabora le convenzioni su sicurezza, security e inquinamento in mare.
mca: Agenzia marittima e di guardia costiera del Regno Unito. L'autorità che fa rispettare le norme di sicurezza marittima, certifica i marittimi e gestisce la Guardia costiera.
maib: L'organismo del Regno Unito che indaga sui sinistri marittimi per migliorare la sicurezza, non per attribuire colpe.
flag-state: Stato di bandiera. Il paese in cui la nave è registrata, le cui leggi valgono a bordo e che ne rilascia i certificati.
port-state-control: Controllo dello Stato di approdo. Ispezione delle navi straniere nei porti di un paese, per verificare che rispettino le convenzioni internazionali. Le navi non sicure possono essere fermate.
classification-society: Società di classificazione. Organismo indipendente che fissa regole tecniche per scafi e macchine e ispeziona le navi in base a esse.
merchant-shipping-notice: Avviso del Regno Unito che contiene i dettagli tecnici di un regolamento. È vincolante quando il regolamento vi fa riferimento.
marine-guidance-note: Avviso del Regno Unito con consigli e raccomandazioni su sicurezza, prevenzione dell'inquinamento e modi di rispettare la legge.
ism-code: Codice internazionale di gestione della sicurezza, che impone alla compagnia un sistema documentato per l'esercizio sicuro e la prevenzione dell'inquinamento.
safety-management-system: Sistema di gestione della sicurezza. Le politiche e le procedure documentate di una compagnia per gestire le navi in sicurezza, affrontare le emergenze e imparare dagli incidenti.
designated-person-ashore: Persona designata a terra. Fa da tramite tra l'equipaggio e i vertici della compagnia e vigila su sicurezza e prevenzione dell'inquinamento di ogni nave.
document-of-compliance: Documento di conformità. Il certificato che attesta che una compagnia rispetta il Codice ISM. Ogni sua nave ne tiene una copia a bordo.
non-conformity: Non conformità. Situazione in cui prove oggettive mostrano che un requisito del sistema di gestione della sicurezza non è stato rispettato.
near-miss: Mancato incidente. Evento che avrebbe potuto causare lesioni, danni o inquinamento, ma non lo ha fatto. Si segnala perché altri possano imparare.
mlc: Convenzione sul lavoro marittimo, 2006, che fissa i diritti minimi dei marittimi in materia di impiego, riposo, alloggio, salute e benessere.
seafarer-employment-agreement: Contratto di arruolamento. Il contratto scritto tra il marittimo e l'armatore, che regola paga, ferie, preavviso e rimpatrio.
hours-of-rest: Ore di riposo. Il tempo fuori servizio. Il minimo abituale è di 10 ore in ogni periodo di 24 ore e di 77 ore in ogni periodo di sette giorni.
stcw: Convenzione internazionale sugli standard di addestramento, certificazione e tenuta della guardia, che fissa le qualifiche e le norme di guardia dei marittimi.
isps-code: Codice internazionale per la sicurezza delle navi e degli impianti portuali, che fissa tre livelli di security e richiede piani e ufficiali di security.
official-log-book: Giornale ufficiale di bordo. Il registro legale richiesto dallo Stato di bandiera, che riporta tra l'altro esercitazioni, ispezioni, cambi di equipaggio, incidenti, nascite e decessi.
gmdss: Sistema mondiale di soccorso e sicurezza in mare. I mezzi radio e satellitari per dare l'allarme e ricevere informazioni di sicurezza ovunque in mare.
sea-area-a1: Area di mare A1. Quella coperta da almeno una stazione costiera VHF in ascolto continuo degli allarmi DSC.
digital-selective-calling: Chiamata selettiva digitale. Sistema radio che invia un breve allarme o una chiamata digitale, con l'identità della nave, a una stazione o a tutte.
mmsi: Identificativo del servizio mobile marittimo. Il numero di nove cifre che identifica una nave o una stazione costiera nel DSC e nell'AIS.
mayday: Il segnale di soccorso in fonia, usato quando una nave o una persona è in pericolo grave e imminente e ha bisogno di aiuto immediato.
mayday-relay: Rilancio di soccorso. Messaggio di soccorso che una stazione trasmette per conto di un'altra nave o di una persona in pericolo.
pan-pan: Il segnale di urgenza in fonia, per un messaggio molto urgente sulla sicurezza di una nave o di una persona che non è ancora un caso di soccorso.
securite: Il segnale di sicurezza in fonia, che precede un importante avviso di navigazione o meteorologico.
seelonce-mayday: L'ordine in fonia che impone il silenzio radio su un canale mentre è in corso traffico di soccorso.
epirb: Radioboa di emergenza per la localizzazione. Trasmettitore galleggiante che invia via satellite, su 406 MHz, un allarme di soccorso e l'identità della nave.
sart: Transponder di ricerca e soccorso. Dispositivo che guida i soccorritori verso i naufraghi mostrando una linea di dodici punti su un radar in banda X.
navtex: Sistema che riceve automaticamente, come testo, avvisi di navigazione e previsioni meteo nelle acque costiere, in inglese su 518 kHz.
maritime-safety-information: Informazioni per la sicurezza marittima. Avvisi di navigazione, avvisi meteo, previsioni e altri messaggi urgenti di sicurezza diffusi alle navi.
smcp: Frasi standard per le comunicazioni marittime. Le frasi inglesi semplici e fisse dell'IMO per parlare con chiarezza tra navi, con la terra e a bordo.
simplex: Comunicazione radio su una sola frequenza, per cui due stazioni devono parlare a turno.
international-code-of-signals: Codice internazionale dei segnali. Il sistema di lettere e numeri, trasmessi con bandiere, luci, suoni o via radio, che ha lo stesso significato in ogni lingua.
flag-hoist: Alzata di bandiere. Una o più bandiere da segnalazione issate insieme su una sola drizza, che si leggono dall'alto in basso.
answering-pennant: Intelligenza. Il pennello a strisce rosse e bianche, issato a mezza altezza quando si vede un segnale e a riva quando lo si è capito.
substitute: Ripetitore. Bandiera triangolare che ne ripete una precedente della stessa alzata, così che basti una sola serie di bandiere.
ensign: Bandiera nazionale. Indica la nazionalità della nave e di norma è issata a poppa o nelle vicinanze.
courtesy-flag: Bandiera di cortesia. La bandiera marittima del paese che si visita, issata sul lato dritto dell'albero in segno di rispetto.
morse-code: Codice Morse. Modo di trasmettere lettere e numeri con punti e linee, mediante luce o suono.
rocket-parachute-flare: Razzo a paracadute. Razzo di soccorso che sale ad almeno 300 metri e libera una luce rossa, che brucia per almeno 40 secondi.
hand-flare: Fuoco a mano. Segnale di soccorso a luce rossa da tenere in mano, che brucia per almeno un minuto e mostra ai soccorritori la tua posizione esatta.
iamsar: Manuale internazionale di ricerca e soccorso aeronautico e marittimo. Il Volume III si tiene a bordo e guida le navi che prestano aiuto o ne hanno bisogno.
rescue-coordination-centre: Centro di coordinamento del soccorso. Il centro a terra che organizza e dirige le operazioni di ricerca e soccorso nella propria regione.
on-scene-coordinator: Coordinatore sul posto. La persona, spesso il comandante di una nave, incaricata di coordinare le unità che cercano sul luogo dell'emergenza.
search-datum: Datum di ricerca. La posizione più probabile delle persone o del mezzo ricercati, tenuto conto della deriva. Su di esso si basano gli schemi di ricerca.
expanding-square-search: Ricerca a quadrati crescenti. La esegue una sola nave, che parte dal datum e si allarga in una spirale quadrata con tratti sempre più lunghi.
sector-search: Ricerca a settori. Ricerca in una piccola area lungo tratti che attraversano il datum come i raggi di una ruota, con ogni accostata di 120 gradi a dritta.
hi-line: Cima guida. Cima leggera e zavorrata, calata da un elicottero perché l'equipaggio possa guidare il cavo del verricello. Non va mai data volta.
