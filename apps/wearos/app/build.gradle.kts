import groovy.json.JsonSlurper

plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.android)
    alias(libs.plugins.kotlin.compose)
}

// The Data Layer connects only apps with the same application id and signing key.
val phoneDirectory = rootProject.file("../mobile")
val expoConfig = (JsonSlurper().parse(phoneDirectory.resolve("app.json")) as Map<*, *>)["expo"] as Map<*, *>
val phoneConfig = expoConfig["android"] as Map<*, *>
val releaseKeystorePath: String? = providers.gradleProperty("tackwake.storeFile").orNull

// Google Play requires version codes that are unique across form factors.
val versionCodeOffset = 1_000_000

val fontResourceDirectory = layout.buildDirectory.dir("generated/fonts")
val copyFonts by tasks.registering(Sync::class) {
    val packageDirectory = rootProject.file("../../node_modules/@expo-google-fonts")
    from(packageDirectory.resolve("inter/400Regular/Inter_400Regular.ttf"))
    from(packageDirectory.resolve("lexend/600SemiBold/Lexend_600SemiBold.ttf"))
    from(packageDirectory.resolve("space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf"))
    into(fontResourceDirectory.map { it.dir("font") })
    rename { fileName -> fileName.lowercase() }
}

tasks.named("preBuild") {
    dependsOn(copyFonts)
}

kotlin {
    jvmToolchain(17)
}

android {
    namespace = "app.tackwake.wear"
    compileSdk = 36

    defaultConfig {
        applicationId = phoneConfig["package"] as String
        minSdk = 30
        targetSdk = 35
        versionCode = versionCodeOffset + ((phoneConfig["versionCode"] as? Int) ?: 1)
        versionName = expoConfig["version"] as String
    }

    signingConfigs {
        getByName("debug") {
            storeFile = phoneDirectory.resolve("android/app/debug.keystore")
        }
        releaseKeystorePath?.let { keystorePath ->
            create("release") {
                storeFile = file(keystorePath)
                storePassword = providers.gradleProperty("tackwake.storePassword").get()
                keyAlias = providers.gradleProperty("tackwake.keyAlias").get()
                keyPassword = providers.gradleProperty("tackwake.keyPassword").get()
            }
        }
    }

    buildTypes {
        release {
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro")
            signingConfig = signingConfigs.findByName("release")
        }
    }

    buildFeatures {
        compose = true
    }

    sourceSets.getByName("main") {
        res.srcDir(fontResourceDirectory.get().asFile)
    }
}

dependencies {
    implementation(project(":core"))
    implementation(platform(libs.compose.bom))
    implementation(libs.activity.compose)
    implementation(libs.compose.foundation)
    implementation(libs.core.ktx)
    implementation(libs.core.splashscreen)
    implementation(libs.coroutines.android)
    // Play services depends on a Fragment version that release lint rejects beside the Activity Result API.
    implementation(libs.fragment)
    implementation(libs.play.services.wearable)
    implementation(libs.wear.ambient)
    implementation(libs.wear.compose.foundation)
    implementation(libs.wear.compose.material3)
    implementation(libs.wear.ongoing)
}
